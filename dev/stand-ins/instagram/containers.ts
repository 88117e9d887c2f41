import {DAY_MS} from '@ninefold/core';
import type {Answer, Incoming} from '../network/api';
import {download} from './download';
import {ERRORS, refuse, type GraphError} from './errors';
import {allowedAccount, type Container, type Instagram} from './model';

type Contents = Pick<Container, 'slides' | 'error'> & {processMs: number};

export function statusOf(container: Container): {
  status_code: string;
  status: string;
} {
  if (container.admitsPublished) {
    return {
      status_code: 'PUBLISHED',
      status: 'Published: Media has been successfully published.',
    };
  }
  if (
    container.error === 'containerExpired' ||
    Date.now() > container.createdAt + DAY_MS
  ) {
    return {status_code: 'EXPIRED', status: 'EXPIRED'};
  }
  if (Date.now() < (container.readyAt ?? Infinity)) {
    return {
      status_code: 'IN_PROGRESS',
      status: 'In Progress: Media is still being processed.',
    };
  }
  return container.error
    ? {
        status_code: 'ERROR',
        status: `Error: Media upload has failed with error code ${ERRORS[container.error][2]}`,
      }
    : {
        status_code: 'FINISHED',
        status: 'Finished: Media is ready to be published.',
      };
}

function checkCaption(caption: string): void {
  const count = (pattern: RegExp): number =>
    caption.match(pattern)?.length ?? 0;
  if (caption.length > 2200 || count(/#[\p{L}\p{N}_]+/gu) > 30) {
    refuse('captionTooLong');
  }
  if (count(/(?<![\w.])@[\w.]+/g) > 20) {
    refuse('tooManyMentions');
  }
}

function carousel({state}: Instagram, {params}: Incoming): Contents {
  const ids = params.children?.split(',') ?? [];
  if (ids.length < 2 || ids.length > 20) {
    refuse('carouselSize');
  }
  const slides = ids.flatMap(id => {
    const child = state.data.containers[id];
    if (!child?.isChild || child.accountId !== params.id) {
      refuse('invalidParameter');
    }
    return statusOf(child).status_code === 'FINISHED'
      ? child.slides
      : refuse('notReady');
  });
  return {slides, processMs: 0};
}

async function contentsOf(
  instagram: Instagram,
  incoming: Incoming,
  isChild: boolean,
): Promise<Contents> {
  const {files, behaviour} = instagram;
  const {
    media_type: mediaType,
    image_url: imageUrl,
    video_url: videoUrl,
  } = incoming.params;
  if (mediaType === 'CAROUSEL' && !isChild) {
    return carousel(instagram, incoming);
  }
  if (mediaType === (isChild ? 'VIDEO' : 'REELS')) {
    // A video's faults show only in its container's status; a photo is refused outright.
    const video = await download(
      files,
      'video',
      videoUrl ?? refuse('invalidParameter'),
    );
    return {
      processMs: behaviour.videoMs,
      ...(typeof video === 'string'
        ? {slides: [], error: video}
        : {slides: [video]}),
    };
  }
  if (mediaType) {
    refuse('mediaType');
  }
  const photo = await download(
    files,
    'photo',
    imageUrl ?? refuse('invalidParameter'),
  );
  return typeof photo === 'string'
    ? refuse(photo)
    : {processMs: behaviour.photoMs, slides: [photo]};
}

export async function createContainer(
  instagram: Instagram,
  incoming: Incoming,
): Promise<Answer> {
  const {externalId: accountId} = allowedAccount(instagram, incoming);
  const {caption = '', is_carousel_item: isCarouselItem} = incoming.params;
  const isChild = isCarouselItem === 'true';
  if (isChild && caption) {
    refuse('invalidParameter');
  }
  checkCaption(caption);
  const {processMs, slides, error} = await contentsOf(
    instagram,
    incoming,
    isChild,
  );
  const fate = instagram.faults.next('process', accountId)?.error ?? '';
  const id = instagram.registry.nextId();
  instagram.state.data.containers[id] = {
    accountId,
    caption,
    slides,
    isChild,
    createdAt: incoming.receivedAt,
    readyAt: fate === 'stuck' ? null : incoming.receivedAt + processMs,
    error: fate in ERRORS ? (fate as GraphError) : error,
  };
  return {body: {id}};
}
