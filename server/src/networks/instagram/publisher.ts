import * as z from 'zod';
import type {NetworkPublisher} from '../publisher';
import {faulted, mapResult} from '../result';
import {check} from './check';
import {readReadyNotes} from './containers';
import {idSchema, type Graph} from './graph';
import {prepare} from './prepare';

const CAPTION_MISSING = {
  code: 'caption_missing',
  message:
    'Instagram published this post without its caption. Add the caption in the Instagram app.',
};

// The shape of `config_issue` is barely documented, so any is accepted.
const publishedSchema = idSchema.extend({config_issue: z.unknown().optional()});
const permalinkSchema = z.object({permalink: z.string()});

export function instagramPublisher(graph: Graph): NetworkPublisher {
  return {
    prepare: (...args) => prepare(graph, ...args),
    check: (...args) => check(graph, ...args),

    async commit(access, _caption, prepared, deadline) {
      const fields = {creation_id: readReadyNotes(prepared).containerId};
      const published = await graph.post(
        access,
        'media_publish',
        fields,
        publishedSchema,
        deadline,
      );
      return mapResult(published, ({id, config_issue: issue = ''}) => ({
        externalPostId: id,
        permalink: null,
        ...(JSON.stringify(issue).includes('CAPTION_NOT_ATTACHED') && {
          flaw: CAPTION_MISSING,
        }),
      }));
    },

    async permalink(access, externalPostId) {
      const post = await graph.get(
        access,
        externalPostId,
        {fields: 'permalink'},
        permalinkSchema,
      );
      if (!post.ok && post.fault.code === 'not_found') {
        return faulted({
          action: 'fail',
          code: 'post_missing',
          message: 'This post is no longer on Instagram.',
        });
      }
      return mapResult(post, ({permalink}) => permalink);
    },
  };
}
