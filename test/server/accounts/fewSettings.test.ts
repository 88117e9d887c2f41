import {expect, test} from 'vitest';
import {stackForFile} from '../../support/stackForFile';
import {createTeam} from '../../support/team';

const unset = [
  'INSTAGRAM_CONFIG_ID',
  'INSTAGRAM_LOGIN',
  'INSTAGRAM_AUTHORIZE_URL',
  'INSTAGRAM_TOKEN_URL',
  'X_CLIENT_ID',
  'X_CLIENT_SECRET',
];
const stack = stackForFile({
  env: Object.fromEntries(unset.map(name => [name, ''])),
});

test("with only Instagram's app id, secret and address, a pasted token publishes and the rest is not set up", async () => {
  const team = await createTeam(stack);
  const {owner, workspaceId} = team;
  expect((await owner.call('listNetworks', {})).items).toEqual([
    {network: 'photo', signIn: false, pastedToken: true},
    {network: 'shorttext', signIn: false, pastedToken: false},
  ]);
  await expect(
    owner.call('beginConnection', {workspaceId, network: 'shorttext'}),
  ).rejects.toMatchObject({status: 409, code: 'notSetUp'});

  const post = await team.addPost(await team.addBusiness());
  await owner.call('publishPost', {postId: post.id});
  await expect.poll(() => team.read(post)).toMatchObject({status: 'published'});
});
