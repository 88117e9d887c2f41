import {readFile} from 'node:fs/promises';
import {expect, onTestFinished, test} from 'vitest';
import {logins} from '../../../dev/demo/logins';
import {findAccount} from '../../../server/src/accounts/findAccounts';
import {withAccess} from '../../../server/src/accounts/withAccess';
import {succeeded} from '../../../server/src/networks/result';
import {openRelease, releases} from '../../support/openRelease';

test.each(releases)(
  'the database and media of %s open whole',
  async version => {
    const {call, close, read, services, workspaceId} =
      await openRelease(version);
    onTestFinished(close);

    const {user} = await call('signIn', logins.owner);
    const {items: accounts} = await call('listAccounts', {workspaceId});
    expect(accounts).toMatchObject([
      {
        handle: 'harborcoffee',
        tokenStatus: 'connected',
        approverIds: [user.id],
      },
    ]);
    const account = await findAccount(services.db, accounts[0]!.id);
    expect(
      await withAccess(services, account, async access => succeeded(access)),
    ).toMatchObject({
      value: {accessToken: expect.any(String)},
    });

    const {items: media} = await call('listMedia', {workspaceId});
    expect(media).toMatchObject([
      {label: 'Pour', type: 'video', usedCount: 1},
      {label: 'Café', type: 'photo', usedCount: 3},
    ]);
    for (const {url, storageKey} of media) {
      const served = Buffer.from(await (await fetch(url)).arrayBuffer());
      expect(served.equals(await read(`media/${storageKey}`))).toBe(true);
    }

    const {items: posts} = await call('listPosts', {workspaceId});
    expect(posts).toMatchObject([
      {
        status: 'draft',
        caption: 'Saved draft',
        byHand: true,
        note: 'Add music',
      },
      {
        status: 'scheduled',
        caption: 'Scheduled 🌿',
        scheduledAt: '2099-01-01T18:00:00.000Z',
        mediaIds: media.map(({id}) => id),
      },
      {
        status: 'published',
        caption: 'Published',
        externalPostId: expect.any(String),
      },
    ]);
    expect(
      await call('updatePost', {postId: posts[1]!.id, caption: 'Edited'}),
    ).toMatchObject({status: 'scheduled', publishMode: 'auto'});
  },
);

test('after a restore, a post that fell due since the backup waits for a person', async () => {
  const {call, close, workspaceId} = await openRelease(releases.at(-1)!, {
    sql: `update posts set scheduled_at = now() - interval '1 minute' where status = 'scheduled';
      ${await readFile('server/afterRestore.sql')}`,
  });
  onTestFinished(close);
  const {items} = await call('listPosts', {workspaceId, status: 'failed'});
  expect(items).toMatchObject([
    {caption: 'Scheduled 🌿', errorCode: 'unconfirmed'},
  ]);
  expect((await call('confirmPostLive', {postId: items[0]!.id})).status).toBe(
    'published',
  );
});
