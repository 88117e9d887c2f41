import {wholeList} from '@ninefold/core';
import {countTry} from '../auth/rateLimits';
import {route, type Route} from '../http/route';
import {acceptInvite, previewInvite} from './acceptInvite';
import {deleteWorkspace} from './deleteWorkspace';
import {handOver} from './handOver';
import {revokeInvite, sendInvite, unusedInvites} from './invites';
import {endMembership, membersOf} from './members';
import {changeWorkspace, createWorkspace, workspacesOf} from './workspaces';

export const workspaceRoutes: Route[] = [
  route('listWorkspaces', async ({db, userId}) =>
    wholeList(await workspacesOf(db, userId)),
  ),
  route('createWorkspace', ({write, userId, input}) =>
    write(tx => createWorkspace(tx, userId, input)),
  ),
  route('changeWorkspace', ({write, input: {workspaceId, ...values}}) =>
    write(tx => changeWorkspace(tx, workspaceId, values)),
  ),
  route('handOverWorkspace', call =>
    call.write(tx => handOver(tx, call, call.input.userId)),
  ),
  route('deleteWorkspace', ({write, workspaceId}) =>
    write(tx => deleteWorkspace(tx, workspaceId)),
  ),

  route('listMembers', async ({db, workspaceId}) =>
    wholeList(await membersOf(db, workspaceId)),
  ),
  route('removeMember', ({write, workspaceId, input}) =>
    write(tx => endMembership(tx, workspaceId, input.userId)),
  ),
  route('leaveWorkspace', ({write, workspaceId, userId}) =>
    write(tx => endMembership(tx, workspaceId, userId)),
  ),

  route('listInvites', async ({db, workspaceId}) =>
    wholeList(await unusedInvites(db, workspaceId)),
  ),
  route('sendInvite', async call => {
    await countTry(call, 'inviteMail');
    return call.write(tx => sendInvite(tx, call.workspaceId, call.input.email));
  }),
  route('revokeInvite', ({write, workspaceId, input}) =>
    write(tx => revokeInvite(tx, workspaceId, input.inviteId)),
  ),
  route('previewInvite', previewInvite),
  route('acceptInvite', acceptInvite),
];
