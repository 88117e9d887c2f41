import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import sharp from 'sharp';
import {afterAll, afterEach} from 'vitest';
import {startInstagram} from '../../../dev/stand-ins/instagram';
import type {Prepared, Slide} from '../../../server/src/networks/publisher';
import {inMs, networksFor, valueOf} from './support';

/** The real adapter on the stand-in, with a small server that holds the media. */
export async function instagramForFile() {
  const instagram = await startInstagram();
  const adapter = networksFor(instagram.env).photo;
  const files = new Map<string | undefined, Uint8Array>();
  const host = createServer((request, response) => {
    response
      .writeHead(files.has(request.url) ? 200 : 404)
      .end(files.get(request.url));
  });
  await once(host.listen(0, '127.0.0.1'), 'listening');
  afterEach(() => {
    instagram.clearFaults();
    instagram.configure({
      photoMs: 0,
      quota: 100,
      secondPublish: 'error',
      listCaptions: true,
    });
  });
  afterAll(async () => {
    host.close().closeAllConnections();
    await instagram.close();
  });

  function slide(type: Slide['type'], bytes: Uint8Array): Slide {
    const path = `/${randomUUID()}`;
    files.set(path, bytes);
    return {
      type,
      path,
      url: `http://127.0.0.1:${(host.address() as AddressInfo).port}${path}`,
    };
  }

  async function photo(
    width = 400,
    height = 500,
    format: 'jpeg' | 'png' = 'jpeg',
  ) {
    const picture = sharp({
      create: {width, height, channels: 3, background: 'teal'},
    });
    return slide('photo', await picture.toFormat(format).toBuffer());
  }

  /** A post on an account of its own. */
  async function newPost({
    caption = 'Fresh from the roaster',
    slides,
  }: {caption?: string; slides?: Slide[]} = {}) {
    const handle = `harbor_${randomUUID().slice(0, 8)}`;
    const access = {handle, ...instagram.addAccount({handle})};
    const content = {caption, slides: slides ?? [await photo()]};
    const {publisher} = adapter;
    const sentAt = new Date();
    const prepare = (prepared: Prepared | null = null) =>
      publisher.prepare(access, content, prepared);
    return {
      ...content,
      access,
      prepare,
      ready: async () => valueOf(await prepare()).prepared,
      commit: (prepared: Prepared, deadline = inMs(30_000)) =>
        publisher.commit(access, caption, prepared, deadline),
      check: (prepared: Prepared) =>
        publisher.check(access, caption, prepared, sentAt),
      published: () => instagram.published(handle),
    };
  }

  return {instagram, adapter, slide, photo, newPost};
}
