import {handActions, type HandAction, type HandInputs} from '@ninefold/core';
import {route, type Route} from '../http/route';
import {toPost} from '../posts/toPost';
import {actOnPost} from './actOnPost';
import {forgetDevice, registerDevice} from './devices';
import {sendTestPush} from './sendTestPush';

function handRoute<Name extends HandAction>(name: Name): Route {
  return route<HandAction>(name, call =>
    call.write(async tx => {
      const row = await actOnPost(tx, call, call.input.postId, scene =>
        handActions[name](scene, call.input as HandInputs[Name]),
      );
      return toPost(call.links, row);
    }),
  );
}

export const notificationRoutes: Route[] = [
  route('registerDevice', call =>
    call.write(tx => registerDevice(tx, call, call.input)),
  ),
  route('forgetDevice', call => call.write(tx => forgetDevice(tx, call))),
  route('sendTestPush', call => sendTestPush(call, call)),
  handRoute('claimPost'),
  handRoute('markPosted'),
  handRoute('skipPost'),
  handRoute('snoozePost'),
  handRoute('reopenPost'),
];
