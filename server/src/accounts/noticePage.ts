/** A small page for people who arrive from a network. It escapes nothing: give it no outside text. */
export function noticePage(title: string, markup: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="/app/mark.svg">
<title>${title} · Ninefold</title>
<style>
  body {margin: 0; padding: 15vh 16px; background: #f8fafc; color: #111827; font: 16px/1.5 system-ui, sans-serif}
  main {max-width: 420px; margin: auto; padding: 8px 24px; border: 1px solid #e5e7eb; border-radius: 12px; background: #fff}
  h1 {font-size: 24px}
  a {display: block; padding: 10px 0; color: #1d4ed8; font-weight: 600}
</style>
<main><h1>${title}</h1>${markup}</main>
</html>`;
}
