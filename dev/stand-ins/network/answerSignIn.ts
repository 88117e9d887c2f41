async function redirectOf(url: string, init?: RequestInit): Promise<string> {
  const response = await fetch(url, {...init, redirect: 'manual'});
  const text = await response.text();
  const location = response.headers.get('location');
  if (!location) {
    throw new Error(
      `Expected a redirect, but got ${response.status}: ${text.slice(-300)}`,
    );
  }
  return new URL(location, url).href;
}

/** Answers a stand-in's sign-in page without a browser, and gives the callback address that it leads to. */
export function answerSignIn(
  authorizeUrl: string,
  handles: string,
  decision: 'allow' | 'deny' = 'allow',
): Promise<string> {
  return redirectOf(authorizeUrl, {
    method: 'POST',
    body: new URLSearchParams({handles, decision}),
  });
}

/** Also visits the server's callback, and gives the link back into the app. */
export async function passSignIn(
  ...answer: Parameters<typeof answerSignIn>
): Promise<URL> {
  return new URL(await redirectOf(await answerSignIn(...answer)));
}
