import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {startInstagram} from '../../../dev/stand-ins/instagram';
import {instagramForFile} from './instagramForFile';
import {networksFor, valueOf} from './support';

const {instagram, adapter, newPost} = await instagramForFile();

test('with a state file, tokens and posts survive a restart', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'ninefold-state-'));
  const stateFile = join(folder, 'instagram.json');
  const first = await startInstagram({stateFile});
  const access = {handle: 'harbor', ...first.addAccount({handle: 'harbor'})};
  await first.seedPost('harbor', {caption: 'From before'});
  await first.close();

  const second = await startInstagram({stateFile});
  onTestFinished(() =>
    second.close().then(() => rm(folder, {recursive: true})),
  );
  expect(
    valueOf(await networksFor(second.env).photo.existingPosts(access)).items,
  ).toMatchObject([{caption: 'From before'}]);
});

test.each([
  ['error', false, 1],
  ['sameId', true, 1],
  ['duplicate', true, 2],
] as const)(
  'a second media_publish can answer "%s"',
  async (secondPublish, ok, posts) => {
    instagram.configure({secondPublish});
    const post = await newPost();
    const prepared = await post.ready();
    valueOf(await post.commit(prepared));
    expect(await post.commit(prepared)).toMatchObject({ok});
    expect(post.published()).toHaveLength(posts);
  },
);

test('one seed gives one sequence of faults', async () => {
  const {access} = await newPost();
  async function outcomes(seed: number) {
    instagram.clearFaults();
    instagram.mixFaults({seed, rate: 0.5});
    const passed = [];
    while (passed.length < 20) {
      passed.push((await adapter.existingPosts(access)).ok);
    }
    return passed;
  }
  const first = await outcomes(1);
  expect(await outcomes(1)).toEqual(first);
  expect(await outcomes(2)).not.toEqual(first);
});
