import {request} from 'undici';
import type {MediaFiles} from '../network/mediaFiles';
import type {Slide} from '../network/registry';
import type {GraphError} from './errors';
import {inspectPhoto, inspectVideo, type Verdict} from './inspectMedia';

/** By content, so that a burst of posts with one photo inspects it once. */
const verdicts = new Map<string, Promise<Verdict>>();

async function fetchBytes(url: string): Promise<Buffer | null> {
  try {
    const {statusCode, body} = await request(url, {
      headersTimeout: 20_000,
      bodyTimeout: 20_000,
    });
    const bytes = Buffer.from(await body.arrayBuffer());
    return statusCode === 200 && bytes.length > 0 ? bytes : null;
  } catch {
    return null;
  }
}

export async function download(
  files: MediaFiles,
  type: Slide['type'],
  source: string,
): Promise<Slide | GraphError> {
  const isAscii = /^[!-~]+$/.test(source);
  const bytes = isAscii ? await fetchBytes(source) : null;
  if (!bytes) {
    return 'mediaUnreachable';
  }
  const file = files.keep(bytes, type);
  const inspection =
    verdicts.get(file) ??
    (type === 'photo' ? inspectPhoto(bytes) : inspectVideo(bytes));
  verdicts.set(file, inspection);
  const verdict = await inspection;
  return typeof verdict === 'string'
    ? verdict
    : {type, file, source, ...verdict};
}
