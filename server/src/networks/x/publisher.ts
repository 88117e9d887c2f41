import * as z from 'zod';
import type {AccountAccess, NetworkPublisher} from '../publisher';
import {mapResult, succeeded} from '../result';
import {bearer} from '../send';
import type {XApi} from './api';
import {findPosts} from './findPosts';
import {notesSchema, prepare} from './prepare';

const createdSchema = z.object({data: z.object({id: z.string()})});

export function xPublisher(api: XApi, siteUrl: string): NetworkPublisher {
  const livePost = ({handle}: AccountAccess, id: string) => ({
    externalPostId: id,
    permalink: `${siteUrl}/${handle}/status/${id}`,
  });

  return {
    prepare: (...args) => prepare(api, ...args),

    async commit(access, caption, prepared, deadline) {
      const {idempotencyKey, uploads} = notesSchema.parse(prepared);
      const created = await api.call(
        {
          method: 'POST',
          url: '/2/tweets',
          headers: {
            ...bearer(access),
            'content-type': 'application/json',
            'idempotency-key': idempotencyKey,
          },
          body: JSON.stringify({
            ...(caption && {text: caption}),
            ...(uploads.length > 0 && {
              media: {media_ids: uploads.map(({id}) => id)},
            }),
          }),
          deadline,
        },
        createdSchema,
        `publish:${access.externalId}`,
      );
      return mapResult(created, ({data}) => livePost(access, data.id));
    },

    async check(access, ...sent) {
      return mapResult(await findPosts(api, access, ...sent), ids => ({
        matches: ids.map(id => livePost(access, id)),
        knownLive: false,
      }));
    },

    permalink: async (access, id) => succeeded(livePost(access, id).permalink),
  };
}
