import type {PostRow} from '../../server/src/db/schema/posts';
import type {Stack} from '../scratchStack';
import {html, type Html} from '../stand-ins/network/html';

export interface OpenPost {
  post: PostRow;
  handle: string;
}

const NEWEST_SHOWN = 12;
const newestFirst = <Item>(items: Item[]): Item[] =>
  items.slice(-NEWEST_SHOWN).reverse();
const when = (at: string | number | null): string =>
  new Date(at ?? 0).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'long',
  });

function button(
  label: string,
  path: string,
  target: string,
  done: string,
): Html {
  return html`<form method="post" action="/${path}">
    <input type="hidden" name="target" value="${target}" />
    <input type="hidden" name="done" value="${done}" />
    <button>${label}</button>
  </form>`;
}

function section(title: string, cards: Html[]): Html {
  return html`<section>
    <h2>${title}</h2>
    ${cards.length > 0 ? cards : html`<small>Nothing yet.</small>`}
  </section>`;
}

function accountCards(stack: Stack, name: 'instagram' | 'x'): Html[] {
  const network = stack[name];
  return network.accounts().map(
    ({externalId, handle, profileUrl}) =>
      html`<article>
        <div class="row">
          <a href="${profileUrl}">@${handle}</a>
          ${button('Expire token', `${name}/expire`, externalId, `The token of @${handle} has expired.`)}
          ${button('Fail next call', `${name}/fail`, externalId, `The next publish call for @${handle} will fail.`)}
        </div>
        ${newestFirst(network.published(externalId)).map(
          ({permalink, caption, receivedAt}) =>
            html`<p>
              <a href="${permalink}">${caption.slice(0, 80) || 'No caption'}</a>
              <small>${when(receivedAt)}</small>
            </p>`,
        )}
      </article>`,
  );
}

function postCard({post, handle}: OpenPost): Html {
  return html`<article class="row">
    <div>
      ${post.caption.slice(0, 60) || 'No caption'}
      <small
        >@${handle} · ${post.publishMode} · ${post.status} ·
        ${when(post.scheduledAt)}</small
      >
    </div>
    ${
      post.status === 'notified'
        ? button('Nudge now', 'nudge', post.id, 'The next nudge has been sent.')
        : button('Make due now', 'due', post.id, 'The post is due now.')
    }
  </article>`;
}

function messageCard(title: string, details: string, text: string): Html {
  return html`<article>
    <b>${title}</b><small>${details}</small>
    <pre>${text}</pre>
  </article>`;
}

export function consolePage(
  stack: Stack,
  openPosts: OpenPost[],
  done: string,
): Html {
  const mails = newestFirst(stack.mail.received()).map(
    ({to, subject, text, receivedAt}) =>
      messageCard(subject, `To ${to} · ${when(receivedAt)}`, text),
  );
  const pushes = newestFirst(stack.push.received()).map(
    ({platform, message, receivedAt}) =>
      messageCard(
        message.title,
        `${platform} · ${when(receivedAt)}`,
        message.body,
      ),
  );
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Ninefold stand-ins</title>
      <link rel="icon" href="data:," />
      <link rel="stylesheet" href="/console.css" />
      <header class="row">
        <h1>Stand-ins</h1>
        <a href="/">Refresh</a>
      </header>
      ${done && html`<p class="done" role="status">${done}</p>`}
      <main>
        <div>
          ${section('Instagram', accountCards(stack, 'instagram'))}
          ${section('X', accountCards(stack, 'x'))} ${section('Mail', mails)}
          ${section('Pushes', pushes)}
        </div>
        ${section('Coming posts', openPosts.map(postCard))}
      </main>
    </html>`;
}
