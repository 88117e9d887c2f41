import {expect, test} from 'vitest';
import {stackForFile} from '../../support/stackForFile';
import {createTeam} from '../../support/team';

const stack = stackForFile();

test('adds a personal account once, however its handle is typed', async () => {
  const team = await createTeam(stack);
  expect(await team.addPersonal('@Harbor.Daily')).toMatchObject({
    handle: 'harbor.daily',
    kind: 'personal',
    tokenStatus: 'connected',
  });
  await expect(
    team.addPersonal('instagram.com/harbor.daily/'),
  ).rejects.toMatchObject({
    status: 409,
    message: '@harbor.daily is already in this workspace',
  });
});

test('a personal account that signs in stays one account, and nothing starts to publish by itself', async () => {
  const team = await createTeam(stack);
  const personal = await team.addPersonal('harbor.grown');
  const post = await team.addPost(personal);
  expect(await team.addBusiness('harbor.grown')).toMatchObject({
    id: personal.id,
    kind: 'business',
  });
  expect(await team.read(post)).toMatchObject({
    publishMode: 'notify',
    byHand: true,
  });
  expect(await team.addPost(personal)).toMatchObject({publishMode: 'auto'});
  await expect(team.addPersonal('@Harbor.Grown')).rejects.toMatchObject({
    code: 'alreadyAdded',
  });
});
