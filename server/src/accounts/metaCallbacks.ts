import {randomBytes} from 'node:crypto';
import {and, eq, or} from 'drizzle-orm';
import express, {type Request} from 'express';
import {ApiError} from '@ninefold/core';
import {accounts, dataDeletions, type AccountRow} from '../db/schema/accounts';
import {transact} from '../db/transact';
import type {Route} from '../http/route';
import type {Services} from '../services';
import {expireAccount} from './expireAccount';
import {noticePage} from './noticePage';
import {removeAccount} from './removeAccount';

const DELETION_PATH = '/networks/instagram/data-deletion';

/** Meta does not say which of a person's two ids it sends, so both are tried. */
function accountsNamedIn(
  {db, networks}: Services,
  {body}: Request,
): Promise<AccountRow[]> {
  const userId = networks.photo.readSignedRequest(String(body?.signed_request));
  if (!userId) {
    throw new ApiError(
      400,
      'invalidInput',
      'signed_request is not signed by Meta',
    );
  }
  return db
    .select()
    .from(accounts)
    .where(
      and(
        eq(accounts.network, 'photo'),
        eq(accounts.kind, 'business'),
        or(eq(accounts.grantorId, userId), eq(accounts.externalId, userId)),
      ),
    );
}

/** What Meta calls when a person removes the app, or asks for their data to be deleted. */
export const metaCallbacks: Route = (router, services) => {
  const {db, settings} = services;

  router.post(
    '/networks/instagram/deauthorize',
    express.urlencoded(),
    async (request, response) => {
      for (const account of await accountsNamedIn(services, request)) {
        await transact(db, tx => expireAccount(tx, account));
      }
      response.json({});
    },
  );

  router.post(
    DELETION_PATH,
    express.urlencoded(),
    async (request, response) => {
      for (const account of await accountsNamedIn(services, request)) {
        await transact(db, tx => removeAccount(tx, null, account.id));
      }
      const code = randomBytes(12).toString('hex');
      await db.insert(dataDeletions).values({code});
      response.json({
        url: `${settings.PUBLIC_URL}${DELETION_PATH}/${code}`,
        confirmation_code: code,
      });
    },
  );

  router.get(`${DELETION_PATH}/:code`, async (request, response) => {
    const code = request.params.code.toLowerCase().replace(/[^0-9a-f]/g, '');
    const [deletion] = await db
      .select()
      .from(dataDeletions)
      .where(eq(dataDeletions.code, code));
    if (!deletion) {
      response
        .status(404)
        .send(
          noticePage(
            'No such request',
            '<p>Check the confirmation code in the address.</p>',
          ),
        );
      return;
    }
    response.send(
      noticePage(
        'Your data is deleted',
        `<p>On ${new Date(deletion.completedAt).toUTCString()}, Ninefold deleted your Instagram access token, profile and posts. Nothing was removed from Instagram itself.</p>
        <p>Confirmation code: ${deletion.code}</p>`,
      ),
    );
  });
};
