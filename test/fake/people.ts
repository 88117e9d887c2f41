import {randomUUID} from 'node:crypto';
import {ApiError, fromNow, wholeList, type User} from '@ninefold/core';
import type {FakeData, FakeHandlers} from './data';

function startSession(data: FakeData, user: User) {
  const token = randomUUID();
  data.userIdByToken.set(token, user.id);
  return {token, user};
}

export const peopleHandlers: FakeHandlers = {
  signUp({email, password, displayName}, {data}) {
    if (data.users.some(user => user.email === email)) {
      throw new ApiError(
        409,
        'emailTaken',
        'That e-mail already has an account. Sign in instead',
      );
    }
    const user = {
      id: randomUUID(),
      email,
      password,
      displayName: displayName || email.replace(/@.*/, ''),
      createdAt: fromNow(),
    };
    data.users.push(user);
    return startSession(data, user);
  },
  signIn({email, password}, {data}) {
    const user = data.users.find(
      each => each.email === email && each.password === password,
    );
    if (!user) {
      throw new ApiError(401, 'wrongCredentials', 'Wrong e-mail or password');
    }
    return startSession(data, user);
  },
  signOut(_input, {data, token}) {
    data.userIdByToken.delete(token);
  },
  getMe: (_input, {user}) => user,
  listWorkspaces: (_input, {data, user}) =>
    wholeList(
      data.workspaces.filter(({id}) =>
        data.memberships.some(
          each => each.workspaceId === id && each.userId === user.id,
        ),
      ),
    ),
  createWorkspace(input, {data, user}) {
    const workspace = {
      ...input,
      id: randomUUID(),
      ownerId: user.id,
      defaultPostingTime: '18:00',
      createdAt: fromNow(),
    };
    data.workspaces.push(workspace);
    data.memberships.push({
      ...user,
      workspaceId: workspace.id,
      userId: user.id,
      role: 'owner',
      joinedAt: fromNow(),
    });
    return workspace;
  },
  listMembers: ({workspaceId}, {data}) =>
    wholeList(
      data.memberships.filter(each => each.workspaceId === workspaceId),
    ),
};
