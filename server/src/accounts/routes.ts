import {networkSchema, wholeList} from '@ninefold/core';
import {route, type Route} from '../http/route';
import {beginSignIn} from './connecting/beginSignIn';
import {addByHandle} from './connecting/byHandle';
import {checkPastedToken, profileWithId} from './connecting/byToken';
import {signInCallbacks} from './connecting/callback';
import {completeSignIn} from './connecting/completeSignIn';
import {profileOf} from './connecting/refusals';
import {saveAccount} from './connecting/saveAccount';
import {findAccountToReconnect, listAccounts} from './findAccounts';
import {metaCallbacks} from './metaCallbacks';
import {countAccountPosts, removeAccount} from './removeAccount';
import {setApprovers} from './setApprovers';

export const accountRoutes: Route[] = [
  route('listNetworks', async ({networks}) =>
    wholeList(
      networkSchema.options.map(network => {
        const {isSetUp, signIn, acceptToken} = networks[network];
        return {
          network,
          signIn: isSetUp && signIn !== null,
          pastedToken: isSetUp && acceptToken !== null,
        };
      }),
    ),
  ),

  route('listAccounts', async ({db, workspaceId}) =>
    wholeList(await listAccounts(db, workspaceId)),
  ),

  route('addAccount', async call => {
    const {input, networks, workspaceId} = call;
    if (input.kind === 'personal') {
      return call.write(tx => addByHandle(tx, workspaceId, input.handle));
    }
    const {network} = input;
    const grant = await checkPastedToken(networks[network], input);
    const profile = profileWithId(grant, input.externalId);
    return call.write(tx => saveAccount(tx, call, {network, grant, profile}));
  }),

  route('replaceToken', async call => {
    const {accountId, accessToken} = call.input;
    const account = await findAccountToReconnect(call.db, call, accountId);
    const {network, externalId, handle} = account;
    const grant = await checkPastedToken(call.networks[network], {
      externalId,
      handle,
      accessToken,
    });
    const profile = profileOf(account, grant);
    return call.write(tx => saveAccount(tx, call, {network, grant, profile}));
  }),

  route('beginConnection', beginSignIn),
  signInCallbacks,
  route('completeConnection', call =>
    call.write(tx => completeSignIn(tx, call)),
  ),

  route('setApprovers', ({write, workspaceId, input}) =>
    write(tx =>
      setApprovers(tx, workspaceId, input.accountId, input.approverIds),
    ),
  ),

  route('countAccountPosts', ({db, input}) =>
    countAccountPosts(db, input.accountId),
  ),
  route('removeAccount', ({write, userId, input}) =>
    write(tx => removeAccount(tx, userId, input.accountId)),
  ),

  metaCallbacks,
];
