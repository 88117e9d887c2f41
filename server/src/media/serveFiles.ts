import * as z from 'zod';
import {ApiError} from '@ninefold/core';
import type {Route} from '../http/route';
import {LINK_WEEK_MS} from './links';

const linkQuery = z.object({expires: z.coerce.number(), signature: z.string()});

const headers = {
  'Cache-Control': `private, max-age=${LINK_WEEK_MS / 1000}, immutable`,
  // The signature is the whole permission, whichever page holds the link.
  'Access-Control-Allow-Origin': '*',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

/** Serves signed links, with range requests, to the app and to the networks. */
export const serveFiles: Route = (router, {links, settings}) => {
  router.get('/files/*key', (request, response) => {
    const key = request.params.key.join('/');
    const {data: link} = linkQuery.safeParse(request.query);
    if (!link || !links.isValid(key, link.expires, link.signature)) {
      throw new ApiError(
        403,
        'invalidLink',
        'This link is wrong or has expired',
      );
    }
    response.sendFile(key, {root: settings.MEDIA_DIR, headers});
  });
};
