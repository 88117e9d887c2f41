import {randomUUID} from 'node:crypto';
import {
  ApiError,
  networkSchema,
  notFound,
  wholeList,
  type OutputOf,
  type SocialAccount,
} from '@ninefold/core';
import {findIn, type FakeCall, type FakeHandlers} from './data';

function announceChange({announce}: FakeCall, account: SocialAccount) {
  announce({
    type: 'changed',
    workspaceId: account.workspaceId,
    subject: 'accounts',
  });
  return account;
}

function add(
  call: FakeCall,
  facts: Pick<
    SocialAccount,
    'workspaceId' | 'network' | 'kind' | 'handle' | 'externalId'
  >,
) {
  const account: SocialAccount = {
    ...facts,
    id: randomUUID(),
    tokenStatus: 'connected',
    tokenExpiresAt: null,
    approverIds: [],
  };
  call.data.accounts.push(account);
  return announceChange(call, account);
}

function change(
  call: FakeCall,
  accountId: string,
  values: Partial<SocialAccount>,
) {
  return announceChange(
    call,
    Object.assign(
      findIn(call.data.accounts, call, accountId, 'account'),
      values,
    ),
  );
}

const reconnected = {tokenStatus: 'connected', tokenExpiresAt: null} as const;

export const accountHandlers: FakeHandlers = {
  listNetworks: () =>
    wholeList(
      networkSchema.options.map(network => ({
        network,
        signIn: true,
        pastedToken: network === 'photo',
      })),
    ),
  listAccounts: ({workspaceId}, {data}) =>
    wholeList(data.accounts.filter(each => each.workspaceId === workspaceId)),
  addAccount(input, call) {
    const {workspaceId, network, kind} = input;
    if (input.kind === 'business') {
      return add(call, {
        workspaceId,
        network,
        kind,
        handle: 'harborcoffee',
        externalId: input.externalId,
      });
    }
    const {handle} = input;
    if (
      call.data.accounts.some(
        each =>
          each.workspaceId === workspaceId &&
          each.network === 'photo' &&
          each.handle === handle,
      )
    ) {
      throw new ApiError(
        409,
        'alreadyAdded',
        `@${handle} is already in this workspace`,
      );
    }
    return add(call, {...input, externalId: handle});
  },
  // No network stands between, so the address already ends in the ticket.
  beginConnection: input => ({
    authorizeUrl: `https://network.test/?ticket=${Buffer.from(JSON.stringify(input)).toString('base64url')}`,
  }),
  completeConnection({ticket}, call) {
    const begun = Buffer.from(ticket, 'base64url').toString();
    if (!begun.startsWith('{')) {
      throw notFound('sign-in');
    }
    const {workspaceId, network, accountId = null} = JSON.parse(begun);
    const account = accountId
      ? change({...call, workspaceId}, accountId, reconnected)
      : add(call, {
          workspaceId,
          network,
          kind: 'business',
          handle: 'harbor_news',
          externalId: randomUUID(),
        });
    return {status: 'connected', accountId, accounts: [account]};
  },
  replaceToken: ({accountId}, call) => change(call, accountId, reconnected),
  setApprovers: ({accountId, approverIds}, call) =>
    change(call, accountId, {approverIds}),
  countAccountPosts({accountId}, {data}) {
    const counts: OutputOf<'countAccountPosts'> = {};
    for (const {status} of data.posts.filter(
      post => post.accountId === accountId,
    )) {
      counts[status] = (counts[status] ?? 0) + 1;
    }
    return counts;
  },
  removeAccount({accountId}, call) {
    const {data, workspaceId} = call;
    const account = findIn(data.accounts, call, accountId, 'account');
    const removedIds = data.posts
      .filter(post => post.accountId === accountId)
      .map(({id}) => id);
    data.accounts = data.accounts.filter(each => each !== account);
    data.posts = data.posts.filter(post => post.accountId !== accountId);
    call.announce({type: 'posts', workspaceId, items: [], removedIds});
    announceChange(call, account);
  },
};
