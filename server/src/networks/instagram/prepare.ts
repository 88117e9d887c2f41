import * as z from 'zod';
import type {
  AccountAccess,
  PostContent,
  Preparation,
  Prepared,
  Slide,
} from '../publisher';
import {
  allResults,
  faulted,
  mapResult,
  succeeded,
  type Fault,
  type NetworkResult,
} from '../result';
import {
  containerStatus,
  createContainer,
  readNotes,
  type Notes,
} from './containers';
import {QUOTA_SPENT} from './errors';
import type {Graph} from './graph';

const quotaSchema = z.object({
  data: z.array(
    z.object({
      quota_usage: z.number(),
      config: z.object({quota_total: z.number()}),
    }),
  ),
});

/** An unreadable quota holds nothing up: publishing reports a spent one too. */
async function isQuotaSpent(
  graph: Graph,
  access: AccountAccess,
): Promise<boolean> {
  const quota = await graph.get(
    access,
    `${access.externalId}/content_publishing_limit`,
    {fields: 'quota_usage,config'},
    quotaSchema,
  );
  return (
    quota.ok &&
    quota.value.data.some(row => row.quota_usage >= row.config.quota_total)
  );
}

function childFields({type, url}: Slide): Record<string, string> {
  return type === 'photo'
    ? {is_carousel_item: 'true', image_url: url}
    : {is_carousel_item: 'true', media_type: 'VIDEO', video_url: url};
}

function loneFields(
  {type, url}: Slide,
  caption: string,
): Record<string, string> {
  return type === 'photo'
    ? {caption, image_url: url}
    : {caption, media_type: 'REELS', video_url: url, share_to_feed: 'true'};
}

async function handOver(
  graph: Graph,
  access: AccountAccess,
  {caption, slides}: PostContent,
): Promise<NetworkResult<Notes>> {
  const [first] = slides;
  if (!first) {
    return faulted({
      action: 'fail',
      code: 'no_media',
      message: 'An Instagram post needs a photo or a video. Add one.',
    });
  }
  if (await isQuotaSpent(graph, access)) {
    return faulted(QUOTA_SPENT);
  }
  if (slides.length === 1) {
    const mediaType = first.type === 'photo' ? 'IMAGE' : 'VIDEO';
    const created = await createContainer(
      graph,
      access,
      loneFields(first, caption),
    );
    return mapResult(created, containerId => ({mediaType, containerId}));
  }
  const children = await allResults(
    slides.map(slide => createContainer(graph, access, childFields(slide))),
  );
  return mapResult(children, childIds => ({
    mediaType: 'CAROUSEL_ALBUM',
    childIds,
  }));
}

/** A carousel's own container can be made only once every slide is processed. */
async function assemble(
  graph: Graph,
  access: AccountAccess,
  caption: string,
  notes: Notes,
): Promise<NetworkResult<Notes>> {
  const {containerId: existing, childIds} = notes;
  if (existing || !childIds) {
    return succeeded(notes);
  }
  const statuses = await allResults(
    childIds.map(id => containerStatus(graph, access, id)),
  );
  if (!statuses.ok || statuses.value.includes('IN_PROGRESS')) {
    return mapResult(statuses, () => notes);
  }
  const created = await createContainer(graph, access, {
    caption,
    media_type: 'CAROUSEL',
    children: childIds.join(','),
  });
  return mapResult(created, containerId => ({...notes, containerId}));
}

const ALREADY_PUBLISHED: Fault = {
  action: 'fail',
  suggestsLive: true,
  code: 'already_published',
  message:
    'Instagram says that this post is already live. Look at the profile before trying again.',
};

export async function prepare(
  graph: Graph,
  access: AccountAccess,
  content: PostContent,
  prepared: Prepared | null,
): Promise<NetworkResult<Preparation>> {
  const stored = prepared && readNotes(prepared);
  // Containers made in this step are worth keeping, so a passing fault is left for the next to meet.
  const keepDespite = (
    fault: Fault,
    notes: Notes,
  ): NetworkResult<Preparation> =>
    notes !== stored && fault.action === 'retry' && !fault.prepareAgain
      ? succeeded({prepared: notes, ready: false})
      : faulted(fault);

  const begun = stored
    ? succeeded(stored)
    : await handOver(graph, access, content);
  if (!begun.ok) {
    return begun;
  }
  const assembled = await assemble(graph, access, content.caption, begun.value);
  if (!assembled.ok) {
    return keepDespite(assembled.fault, begun.value);
  }
  const notes = assembled.value;
  if (!notes.containerId) {
    return succeeded({prepared: notes, ready: false});
  }
  const status = await containerStatus(graph, access, notes.containerId);
  if (!status.ok) {
    return keepDespite(status.fault, notes);
  }
  return status.value === 'PUBLISHED'
    ? faulted(ALREADY_PUBLISHED)
    : succeeded({prepared: notes, ready: status.value === 'FINISHED'});
}
