import {randomUUID} from 'node:crypto';
import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import {
  endpoints,
  fileRefusal,
  labelFromFileName,
  MINUTE_MS,
  parseInput,
  searchable,
  type MediaItem,
} from '@ninefold/core';
import {theRow} from '../../db/database';
import {media} from '../../db/schema/media';
import type {Call} from '../../http/route';
import {announce} from '../../live/announce';
import {clearUpload, incomingKeyOf} from '../cleanUp';
import {mediaPath, placeFile} from '../files';
import {storageKeyOf, thumbKeyOf} from '../keys';
import {convertPhoto} from '../photos/convertPhoto';
import {recogniseFile} from '../recognise';
import {toMediaItem} from '../toMediaItem';
import {blameFile, emptyFile, unsupportedFile} from '../unusableFile';
import {convertVideo} from '../videos/convertVideo';
import type {Measures, Workbench} from '../workbench';
import {requireStorage, withUploadPlace} from './allowances';
import {receiveFiles, type ReceivedFile} from './multipart';

type Upload = Call<'uploadMedia'>;

// A phone that loses its signal never says so, and would keep its place.
const SILENCE_MS = 2 * MINUTE_MS;

const converters = {photo: convertPhoto, video: convertVideo};

async function convert(
  {name, size}: ReceivedFile,
  paths: Workbench,
): Promise<Measures> {
  const type = await recogniseFile(paths.file);
  if (!type) {
    throw fileRefusal(name, size === 0 ? emptyFile : unsupportedFile);
  }
  return converters[type](paths).catch((error: unknown) => {
    throw blameFile(name, error);
  });
}

async function takeIn(call: Upload, id: string): Promise<MediaItem> {
  const {settings, links, request, workspaceId, userId} = call;
  const folder = mediaPath(settings, incomingKeyOf({workspaceId, id}));
  const paths: Workbench = {
    file: join(folder, 'file'),
    poster: join(folder, 'poster'),
    converted: join(folder, 'converted'),
    thumbnail: join(folder, 'thumbnail'),
  };
  await mkdir(folder, {recursive: true});
  request.socket.setTimeout(SILENCE_MS);
  const received = await receiveFiles(request, folder);
  request.socket.setTimeout(0);
  // Read again, since a label may come after the poster.
  const {uploadId, label = labelFromFileName(received.name)} = parseInput(
    endpoints.uploadMedia.input,
    request.body,
  );

  const measures = await convert(received, paths);
  const storageKey = storageKeyOf(workspaceId, id, measures.type);
  const thumbKey = thumbKeyOf(workspaceId, id);
  await placeFile(settings, paths.converted, storageKey);
  await placeFile(settings, paths.thumbnail, thumbKey);

  return call.write(async tx => {
    await requireStorage(tx, settings, workspaceId, measures.sizeBytes);
    const rows = await tx
      .insert(media)
      .values({
        ...measures,
        id,
        workspaceId,
        uploaderId: userId,
        uploadId,
        storageKey,
        thumbKey,
        label,
        searchLabel: searchable(label),
      })
      .returning();
    await announce(tx, {type: 'media', workspaceId, ids: [id]});
    return toMediaItem(links, theRow(rows));
  });
}

export function uploadMedia(call: Upload): Promise<MediaItem> {
  const {db, log, settings, workspaceId, userId} = call;
  return withUploadPlace(userId, async () => {
    await requireStorage(db, settings, workspaceId, 1);
    const id = randomUUID();
    try {
      return await takeIn(call, id);
    } finally {
      await clearUpload(call, {workspaceId, id}).catch((err: unknown) =>
        log.warn({err}, "An upload's files were left for the hourly sweep"),
      );
    }
  });
}
