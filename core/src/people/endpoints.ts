import {inviteEndpoints} from './inviteEndpoints';
import {userEndpoints} from './userEndpoints';
import {workspaceEndpoints} from './workspaceEndpoints';

export const peopleEndpoints = {
  ...userEndpoints,
  ...workspaceEndpoints,
  ...inviteEndpoints,
};
