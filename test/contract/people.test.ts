import {expect, test} from 'vitest';
import {onBothBackends} from './backends';

onBothBackends(newTeam => {
  test('a user signs in with the right password only, and is a stranger after signing out', async () => {
    const {call, login, user} = await newTeam();
    await expect(call('signUp', login)).rejects.toMatchObject({
      status: 409,
      code: 'emailTaken',
    });
    await expect(
      call('signIn', {...login, password: 'wrong'}),
    ).rejects.toMatchObject({
      status: 401,
      code: 'wrongCredentials',
      message: 'Wrong e-mail or password',
    });
    expect((await call('signIn', login)).user).toEqual(user);
    expect(await call('getMe', {})).toEqual({
      ...user,
      displayName: login.email.split('@')[0],
    });
    await call('signOut', {});
    await expect(call('getMe', {})).rejects.toMatchObject({
      status: 401,
      code: 'signedOut',
    });
  });

  test('whoever creates a workspace is its Owner', async () => {
    const {call, user, workspaceId} = await newTeam();
    expect((await call('listWorkspaces', {})).items).toMatchObject([
      {id: workspaceId, ownerId: user.id, defaultPostingTime: '18:00'},
    ]);
    expect((await call('listMembers', {workspaceId})).items).toMatchObject([
      {userId: user.id, email: user.email, role: 'owner'},
    ]);
  });
});
