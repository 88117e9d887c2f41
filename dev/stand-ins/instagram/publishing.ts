import {DAY_MS} from '@ninefold/core';
import type {Answer, Incoming} from '../network/api';
import type {Account} from '../network/registry';
import {createContainer, statusOf} from './containers';
import {refuse, type GraphError} from './errors';
import {allowedAccount, VERSION, type Instagram} from './model';

const UNPUBLISHABLE: Record<string, GraphError> = {
  IN_PROGRESS: 'notReady',
  EXPIRED: 'containerExpired',
  ERROR: 'containerFailed',
};

function quotaUsed({posts}: Account): number {
  return posts.filter(
    post => !post.seeded && post.receivedAt > Date.now() - DAY_MS,
  ).length;
}

function publish(instagram: Instagram, incoming: Incoming): Answer {
  const {state, registry, faults, behaviour} = instagram;
  const account = allowedAccount(instagram, incoming);
  const container = state.data.containers[incoming.params.creation_id ?? ''];
  if (container?.accountId !== account.externalId) {
    refuse('containerMissing');
  }
  if (
    container.isChild ||
    (container.postId && behaviour.secondPublish === 'error')
  ) {
    refuse('invalidParameter');
  }
  if (container.postId && behaviour.secondPublish === 'sameId') {
    return {body: {id: container.postId}};
  }
  const obstacle = UNPUBLISHABLE[statusOf(container).status_code];
  if (obstacle) {
    refuse(obstacle);
  }
  if (quotaUsed(account) >= behaviour.quota) {
    refuse('quotaSpent');
  }
  const id = registry.nextId();
  const {caption, slides} = container;
  const losesCaption = faults.next('attachCaption', account.externalId);
  account.posts.push({
    id,
    caption: losesCaption ? '' : caption,
    slides,
    receivedAt: incoming.receivedAt,
    listedAt: faults.listedAt(),
  });
  container.postId = id;
  container.admitsPublished = !incoming.answeredWithError;
  return {body: {id, config_issue: losesCaption && 'CAPTION_NOT_ATTACHED'}};
}

export function addPublishingRoutes(instagram: Instagram): void {
  const {routes, api, behaviour} = instagram;
  routes.post(
    `${VERSION}/:id/media_publish`,
    api.endpoint('publish', incoming => publish(instagram, incoming)),
  );
  routes.post(
    `${VERSION}/:id/media`,
    api.endpoint('create', incoming => createContainer(instagram, incoming)),
  );
  routes.get(
    `${VERSION}/:id/content_publishing_limit`,
    api.endpoint('quota', incoming => {
      const used = quotaUsed(allowedAccount(instagram, incoming));
      return {
        body: {
          data: [
            {
              quota_usage: used,
              config: {quota_total: behaviour.quota, quota_duration: 86400},
            },
          ],
        },
      };
    }),
  );
}
