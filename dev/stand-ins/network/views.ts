import {readFileSync} from 'node:fs';
import {html, Html} from './html';
import type {Account, Post, Slide} from './registry';

export interface Site {
  name: string;
  brandColor: string;
  layout: 'grid' | 'timeline';
  postPath(handle: string, postId: string): string;
}

const style = new Html(
  `<style>${readFileSync(new URL('site.css', import.meta.url), 'utf8')}</style>`,
);

export function page(site: Site, title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en" style="--brand: ${site.brandColor}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · ${site.name} stand-in</title>
        ${style}
      </head>
      <body>
        <header>${site.name}<small>stand-in</small></header>
        <main>${content}</main>
      </body>
    </html>`.markup;
}

function slideView({type, file}: Slide, label: string, controls = false): Html {
  return type === 'photo'
    ? html`<img src="/cdn/${file}" alt="${label}" />`
    : html`<video
        src="/cdn/${file}"
        aria-label="${label}"
        ${controls && 'controls'}></video>`;
}

function tile(
  site: Site,
  {handle}: Account,
  {id, caption, slides}: Post,
): Html {
  const [first] = slides;
  const badge =
    slides.length > 1
      ? `${slides.length} slides`
      : first?.type === 'video' && 'Video';
  return html`<a href="${site.postPath(handle, id)}"
    >${first && slideView(first, caption || 'Post')}${badge && html`<span>${badge}</span>`}</a
  >`;
}

export function postView(site: Site, {handle}: Account, post: Post): Html {
  const slides = post.slides.map((slide, index) =>
    slideView(slide, `Slide ${index + 1}`, true),
  );
  return html`<article class="card">
    <a class="who" href="/${handle}"
      ><img src="/avatars/${handle}" alt="" /><b>@${handle}</b></a
    >
    ${slides.length > 0 && html`<div class="slides" tabindex="0">${slides}</div>`}
    <p class="caption">${post.caption}</p>
    <a class="quiet" href="${site.postPath(handle, post.id)}"
      >${new Date(post.receivedAt).toUTCString()}</a
    >
  </article>`;
}

export function profileView(site: Site, account: Account): Html {
  const posts = [...account.posts].reverse();
  return html`<div class="who large">
      <img src="/avatars/${account.handle}" alt="" />
      <div>
        <h1>@${account.handle}</h1>
        <p class="quiet">
          ${posts.length} ${posts.length === 1 ? 'post' : 'posts'}
        </p>
      </div>
    </div>
    ${
      site.layout === 'grid'
        ? html`<div class="grid">
            ${posts.map(post => tile(site, account, post))}
          </div>`
        : posts.map(post => postView(site, account, post))
    }`;
}

export function signInView(site: Site, hint: string): Html {
  return html`<form class="card" method="post">
    <h1>Let Ninefold publish to ${site.name}?</h1>
    <label
      >Username
      <input name="handles" required autocapitalize="none" autocomplete="off"
    /></label>
    <p class="quiet">${hint}</p>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny" formnovalidate>Deny</button>
  </form>`;
}

export function noticePage(site: Site, notice: string): string {
  return page(site, notice, html`<div class="card"><h1>${notice}</h1></div>`);
}
