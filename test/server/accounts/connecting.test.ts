import {sql} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  answerSignIn,
  passSignIn,
} from '../../../dev/stand-ins/network/answerSignIn';
import {stackForFile} from '../../support/stackForFile';
import {createTeam, type Team} from '../../support/team';
import {accountsOf, connect, ticketFor} from './support';

const stack = stackForFile();
let team: Team;
let instagram: {workspaceId: string; network: 'photo'};
beforeEach(async () => {
  team = await createTeam(stack);
  instagram = {workspaceId: team.workspaceId, network: 'photo'};
});

const refusal = (status: number, words = '') => ({
  status,
  message: expect.stringContaining(words),
});

describe('a pasted token', () => {
  test('connects, and is neither answered nor stored in the clear', async () => {
    const pasted = stack.instagram.addAccount({
      handle: 'pasted',
      expiresInMs: 864_000_000,
    });
    const account = await team.owner.call(
      'addAccount',
      {...instagram, kind: 'business', ...pasted},
      'key',
    );
    expect(account).toMatchObject({
      handle: 'pasted',
      externalId: pasted.externalId,
      tokenExpiresAt: expect.any(String),
    });

    const answer = await fetch(
      `${stack.url}/workspaces/${team.workspaceId}/accounts`,
      {headers: {authorization: `Bearer ${team.owner.token}`}},
    );
    expect(await answer.text()).not.toMatch(/sealed|access-/);
    const {rows} = await stack.services.db.execute(
      sql`select a::text from social_accounts a union select k::text from idempotency_keys k`,
    );
    expect(JSON.stringify(rows)).not.toContain(pasted.accessToken);
    await expect
      .poll(async () => (await accountsOf(team))[0]?.avatarUrl)
      .toMatch(/^data:image\/jpeg/);
  });

  test.each([{accessToken: 'made-up'}, {externalId: '17841409999999999'}])(
    'is refused beside the wrong field: %j',
    async wrong => {
      const pasted = {
        ...stack.instagram.addAccount({handle: 'mistyped'}),
        ...wrong,
      };
      const error = await team.owner
        .call('addAccount', {...instagram, kind: 'business', ...pasted})
        .catch(thrown => thrown);
      expect([error.status, Object.keys(error.details.fields)]).toEqual([
        400,
        Object.keys(wrong),
      ]);
      expect(await accountsOf(team)).toEqual([]);
    },
  );
});

describe('signing in', () => {
  test('lets the Owner choose among more accounts than one page lists', async () => {
    const handles = Array.from({length: 27}, (_, index) => `branch${index}`);
    const ticket = await ticketFor(team.owner, instagram, handles.join());
    const offer = await team.owner.call('completeConnection', {ticket});
    expect(offer).toMatchObject({
      status: 'choose',
      choices: handles.map(handle => ({handle})),
    });
    expect(await accountsOf(team)).toEqual([]);

    const externalIds = ['branch1', 'branch26'].map(
      handle => stack.instagram.addAccount({handle}).externalId,
    );
    await expect(
      team.owner.call('completeConnection', {ticket, externalIds: ['1']}),
    ).rejects.toMatchObject(refusal(400));
    await team.owner.call('completeConnection', {ticket, externalIds});
    const chosen = [
      {handle: 'branch1', kind: 'business'},
      {handle: 'branch26'},
    ];
    expect(await team.owner.call('completeConnection', {ticket})).toMatchObject(
      {accounts: chosen},
    );
    expect(await accountsOf(team)).toMatchObject(chosen);
  });

  test('connects X, whose two-hour token is no expiry to warn of', async () => {
    expect(await connect(team, 'shorttext', 'harbor')).toMatchObject({
      network: 'shorttext',
      handle: 'harbor',
      tokenExpiresAt: null,
    });
  });

  test('returns to the phone by app link, and takes each callback once', async () => {
    const {authorizeUrl} = await team.owner.call('beginConnection', {
      ...instagram,
      returnTo: 'phone',
    });
    expect((await passSignIn(authorizeUrl, 'harbor')).href).toMatch(
      /^ninefold:\/\/connected\?ticket=/,
    );
    const again = await fetch(await answerSignIn(authorizeUrl, 'harbor'), {
      redirect: 'manual',
    });
    expect([again.status, await again.text()]).toEqual([
      400,
      expect.stringContaining('Start again'),
    ]);
  });

  test('counts only when the user who began it comes back with the ticket', async () => {
    const {authorizeUrl} = await team.owner.call('beginConnection', instagram);
    const ticket = (await passSignIn(authorizeUrl, 'harbor')).searchParams.get(
      'ticket',
    )!;
    const state = new URL(authorizeUrl).searchParams.get('state')!;
    await expect(
      (await team.addMember()).call('completeConnection', {ticket}),
    ).rejects.toMatchObject(refusal(404));
    await expect(
      team.owner.call('completeConnection', {ticket: state}),
    ).rejects.toMatchObject(refusal(404));
    expect(await accountsOf(team)).toEqual([]);
  });

  test('says why nothing was connected', async () => {
    const outcome = async (handles: string, decision?: 'deny') =>
      team.owner.call('completeConnection', {
        ticket: await ticketFor(team.owner, instagram, handles, decision),
      });
    await expect(outcome('harbor', 'deny')).rejects.toMatchObject(
      refusal(409, 'not allowed'),
    );
    await expect(outcome('')).rejects.toMatchObject(
      refusal(409, 'access token'),
    );
    stack.instagram.failNext({call: 'token', error: 'unavailable'});
    await expect(outcome('harbor')).rejects.toMatchObject(
      refusal(409, 'Try again'),
    );
  });
});

test('only the Owner manages accounts, and approvers may also reconnect', async () => {
  const {id: accountId} = await team.addBusiness('roles');
  const member = await team.addMember();
  const {accessToken} = stack.instagram.addAccount({handle: 'roles'});
  const approverIds = [member.user.id];
  for (const attempt of [
    () => member.call('beginConnection', instagram),
    () => member.call('beginConnection', {...instagram, accountId}),
    () => member.call('replaceToken', {accountId, accessToken}),
    () =>
      member.call('addAccount', {
        ...instagram,
        kind: 'personal',
        handle: 'mine',
      }),
    () => member.call('setApprovers', {accountId, approverIds}),
    () => member.call('removeAccount', {accountId}),
  ]) {
    await expect(attempt()).rejects.toMatchObject(refusal(403));
  }
  await team.owner.call('setApprovers', {
    accountId,
    approverIds: [...approverIds, ...approverIds],
  });
  expect(
    await member.call('replaceToken', {accountId, accessToken}),
  ).toMatchObject({id: accountId, approverIds});

  const ticket = await ticketFor(member, {...instagram, accountId}, 'roles');
  await team.owner.call('setApprovers', {accountId, approverIds: []});
  await expect(
    member.call('completeConnection', {ticket}),
  ).rejects.toMatchObject(refusal(403));
});

test('keeps workspaces apart', async () => {
  const {id: accountId} = await team.addBusiness();
  const other = await createTeam(stack);
  await expect(
    team.owner.call('setApprovers', {
      accountId,
      approverIds: [other.owner.user.id],
    }),
  ).rejects.toMatchObject(refusal(400, 'members'));
  await expect(
    other.owner.call('beginConnection', {
      workspaceId: other.workspaceId,
      network: 'photo',
      accountId,
    }),
  ).rejects.toMatchObject(refusal(404));
});

test('refuses by name a Reconnect with a different account', async () => {
  const {id: accountId} = await team.addBusiness('harbor.roastery');
  const ticket = await ticketFor(
    team.owner,
    {...instagram, accountId},
    'someone.else',
  );
  await expect(
    team.owner.call('completeConnection', {ticket}),
  ).rejects.toMatchObject(
    refusal(
      409,
      'That sign-in is for @someone.else. Sign in as @harbor.roastery',
    ),
  );
  const {accessToken} = stack.instagram.addAccount({handle: 'someone.else'});
  await expect(
    team.owner.call('replaceToken', {accountId, accessToken}),
  ).rejects.toMatchObject(refusal(400, 'not for @harbor.roastery'));
  expect(await accountsOf(team)).toMatchObject([{handle: 'harbor.roastery'}]);
});

describe('removing an account', () => {
  test('takes its posts along and frees their media', async () => {
    const account = await team.addBusiness();
    const post = await team.addPost(account);
    await team.addPost(account, {status: 'draft', mediaIds: post.mediaIds});
    expect(
      await team.owner.call('countAccountPosts', {accountId: account.id}),
    ).toEqual({scheduled: 1, draft: 1});

    await team.owner.call('removeAccount', {accountId: account.id});
    await expect(team.read(post)).rejects.toMatchObject(refusal(404));
    expect(
      (await team.owner.call('listMedia', {workspaceId: team.workspaceId}))
        .items,
    ).toMatchObject([{usedCount: 0}]);
  });

  test('waits for a post that is being published', async () => {
    const account = await team.addBusiness();
    stack.instagram.failNext({
      call: 'process',
      error: 'stuck',
      externalId: account.externalId,
    });
    const post = await team.owner.call('publishPost', {
      postId: (await team.addPost(account)).id,
    });
    await expect
      .poll(async () => (await team.read(post)).status)
      .toBe('publishing');
    await expect(
      team.owner.call('removeAccount', {accountId: account.id}),
    ).rejects.toMatchObject(refusal(409, 'being published'));
  });
});

describe("Meta's callbacks", () => {
  const callBack = (path: string, signed: string) =>
    fetch(`${stack.url}/networks/instagram/${path}`, {
      method: 'POST',
      body: new URLSearchParams({signed_request: signed}),
    });

  test("delete one person's data, and give a status page", async () => {
    await connect(team, 'photo', 'leaving');
    await connect(team, 'photo', 'staying');
    const signed = stack.instagram.signedRequest('leaving');
    const [otherSignature] = stack.instagram
      .signedRequest('staying')
      .split('.');
    expect(
      (
        await callBack(
          'data-deletion',
          `${otherSignature}.${signed.split('.')[1]}`,
        )
      ).status,
    ).toBe(400);
    expect(await accountsOf(team)).toHaveLength(2);

    const answer = (await (await callBack('data-deletion', signed)).json()) as {
      url: string;
      confirmation_code: string;
    };
    expect(await accountsOf(team)).toMatchObject([{handle: 'staying'}]);
    expect(await (await fetch(answer.url)).text()).toContain(
      answer.confirmation_code,
    );
    expect((await fetch(`${answer.url}0`)).status).toBe(404);
  });

  test('expire an account whose owner removed the app', async () => {
    await connect(team, 'photo', 'revoking');
    await callBack('deauthorize', stack.instagram.signedRequest('revoking'));
    expect(await accountsOf(team)).toMatchObject([{tokenStatus: 'expired'}]);
  });
});
