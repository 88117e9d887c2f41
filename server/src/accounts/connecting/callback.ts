import {and, eq, gt} from 'drizzle-orm';
import * as z from 'zod';
import {networkSchema, type Network} from '@ninefold/core';
import {now} from '../../db/columns';
import {connections, type ConnectionRow} from '../../db/schema/accounts';
import type {Route} from '../../http/route';
import type {Services} from '../../services';
import {noticePage} from '../noticePage';
import {seal, unseal} from '../tokens/seal';
import {callbackPath, newSecret} from './beginSignIn';

const querySchema = z.object({
  state: z.base64url().catch(''),
  code: z.string().catch(''),
});

type Query = z.infer<typeof querySchema>;

// Meta may leave out `state` when a person declines, so where they came from is unknown.
const NOTHING_CONNECTED = noticePage(
  'This sign-in has ended',
  `<p>It was cancelled, took too long or was used already. Start again from Accounts.</p>
  <p><a href="/app/accounts">Open Ninefold in this browser</a><a href="ninefold://accounts">Open the phone app</a></p>`,
);

async function redeem(
  {settings, networks, log}: Services,
  connection: ConnectionRow,
  {state, code}: Query,
): Promise<Partial<ConnectionRow>> {
  const adapter = networks[connection.network];
  if (!code || !adapter.signIn) {
    return {
      refusal: `Access was not allowed at ${adapter.name}, so nothing has changed`,
    };
  }
  const grant = await adapter.signIn.exchange(code, {
    state,
    redirectUri: settings.PUBLIC_URL + callbackPath(adapter),
    verifier: unseal(settings, connection.sealedVerifier, z.string()) ?? '',
  });
  if (!grant.ok) {
    log.warn({network: adapter.name, fault: grant.fault}, 'A sign-in failed');
    return {
      refusal: `${adapter.name} did not finish the sign-in. Try again; if it keeps failing, ask whoever runs Ninefold to check its ${adapter.name} credentials`,
    };
  }
  if (grant.value.profiles.length === 0) {
    return {
      refusal: `${adapter.name} shared no Business or Creator account. Sign in again and pick one, or connect it with an access token`,
    };
  }
  return {sealedGrant: seal(settings, grant.value)};
}

/**
 * Connects nothing. Only the browser that signed in gets the ticket, and only the user who
 * began can use it, so a sign-in link sent to a stranger cannot capture their account.
 */
async function linkBackToApp(
  services: Services,
  network: Network,
  query: Query,
): Promise<string | null> {
  const {db, settings} = services;
  const [connection] = await db
    .update(connections)
    .set({state: null, ticket: newSecret()})
    .where(
      and(
        eq(connections.state, query.state),
        eq(connections.network, network),
        gt(connections.expiresAt, now),
      ),
    )
    .returning();
  if (!connection) {
    return null;
  }
  // X's code lasts 30 seconds, too short to wait for the app.
  await db
    .update(connections)
    .set(await redeem(services, connection, query))
    .where(eq(connections.id, connection.id));
  const app =
    connection.returnTo === 'phone'
      ? 'ninefold://'
      : `${settings.PUBLIC_URL}/app/`;
  return `${app}connected?ticket=${connection.ticket}`;
}

export const signInCallbacks: Route = (router, services) => {
  for (const network of networkSchema.options) {
    router.get(
      callbackPath(services.networks[network]),
      async (request, response) => {
        const link = await linkBackToApp(
          services,
          network,
          querySchema.parse(request.query),
        );
        response.set('Cache-Control', 'no-store');
        if (link) {
          response.redirect(link);
        } else {
          response.status(400).send(NOTHING_CONNECTED);
        }
      },
    );
  }
};
