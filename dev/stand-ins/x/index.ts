import {HOUR_MS} from '@ninefold/core';
import {controlsOf, type Controls} from '../network/controls';
import type {StandInOptions} from '../network/options';
import {startStandIn} from '../network/standIn';
import {protocol, type XError} from './errors';
import {xFaults} from './faultMix';
import {addLogin} from './login';
import {CLIENT, type X, type XBehaviour, type XCall} from './model';
import {addPostingRoutes} from './posting';
import {addTimeline} from './timeline';

export interface XStandIn extends Controls<XCall, XError, XBehaviour> {
  /** The server settings that point here. */
  env: Record<string, string>;
}

export async function startX(options: StandInOptions = {}): Promise<XStandIn> {
  const behaviour: XBehaviour = {
    idempotency: false,
    refuseDuplicates: true,
    tokenLifetimeMs: 2 * HOUR_MS,
  };
  const x: X = await startStandIn(
    {
      site: {
        name: 'X',
        brandColor: '#0f1419',
        layout: 'timeline',
        postPath: (handle, postId) => `/${handle}/status/${postId}`,
      },
      protocol,
      faults: xFaults(),
      records: {uploads: {}, replies: {}},
      behaviour,
    },
    options,
  );
  addPostingRoutes(x);
  addLogin(x);
  addTimeline(x);

  return {
    ...controlsOf(x),
    env: {
      X_CLIENT_ID: CLIENT.id,
      X_CLIENT_SECRET: CLIENT.secret,
      X_API_URL: x.url,
      X_SITE_URL: x.url,
    },
  };
}
