export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | undefined | Part[];

function render(part: Part): string {
  if (Array.isArray(part)) {
    return part.map(render).join('');
  }
  if (part instanceof Html) {
    return part.markup;
  }
  const text = part === false || part === undefined ? '' : String(part);
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template in which every value is text, unless it is itself such a template. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(String.raw({raw: strings}, ...parts.map(render)));
}
