import type {
  EndpointName,
  LiveEvent,
  MediaItem,
  Membership,
  OutputOf,
  ParsedInputOf,
  Post,
  SocialAccount,
  User,
  Workspace,
} from '@ninefold/core';
import {notFound} from '@ninefold/core';

export function emptyData() {
  return {
    users: [] as (User & {password: string})[],
    userIdByToken: new Map<string, string>(),
    workspaces: [] as Workspace[],
    memberships: [] as Membership[],
    accounts: [] as SocialAccount[],
    media: [] as MediaItem[],
    posts: [] as Post[],
    lastGridOrder: 0,
  };
}

export type FakeData = ReturnType<typeof emptyData>;

export interface FakeCall {
  data: FakeData;
  token: string;
  user: User;
  workspaceId: string;
  announce(event: LiveEvent): void;
}

export type FakeHandlers = {
  [Name in EndpointName]?: (
    input: ParsedInputOf<Name>,
    call: FakeCall,
  ) => OutputOf<Name>;
};

export function findIn<Item extends {id: string; workspaceId: string}>(
  items: Item[],
  {workspaceId}: Pick<FakeCall, 'workspaceId'>,
  id: string,
  thing: string,
) {
  const item = items.find(
    each => each.id === id && each.workspaceId === workspaceId,
  );
  if (!item) {
    throw notFound(thing);
  }
  return item;
}
