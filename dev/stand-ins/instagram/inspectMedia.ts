import {BufferSource, Input, MP4, QTFF} from 'mediabunny';
import sharp from 'sharp';
import type {GraphError} from './errors';

export type Verdict = {width: number; height: number} | GraphError;

const MEGABYTE = 1024 * 1024;

const within = (value: number, least: number, most: number): boolean =>
  value >= least && value <= most;

export async function inspectPhoto(bytes: Buffer): Promise<Verdict> {
  if (bytes.length > 8 * MEGABYTE) {
    return 'imageTooLarge';
  }
  const photo = await sharp(bytes)
    .metadata()
    .catch(() => null);
  if (photo?.format !== 'jpeg') {
    return 'imageFormat';
  }
  const {width, height} = photo.autoOrient;
  return within(width / height, 0.8, 1.91) ? {width, height} : 'imageRatio';
}

function hasIndexFirst(bytes: Buffer): boolean {
  for (
    let at = 0;
    at + 8 <= bytes.length;
    at += Math.max(8, bytes.readUInt32BE(at))
  ) {
    const box = bytes.toString('latin1', at + 4, at + 8);
    if (box === 'moov' || box === 'mdat') {
      return box === 'moov';
    }
  }
  return false;
}

export async function inspectVideo(bytes: Buffer): Promise<Verdict> {
  const input = new Input({
    source: new BufferSource(bytes),
    formats: [MP4, QTFF],
  });
  const video = await input.getPrimaryVideoTrack().catch(() => null);
  if (!video) {
    return 'videoFormat';
  }
  const audio = await input.getPrimaryAudioTrack();
  const {averagePacketRate: frameRate} = await video.computePacketStats();
  const accepted =
    bytes.length <= 300 * MEGABYTE &&
    hasIndexFirst(bytes) &&
    (video.codec === 'avc' || video.codec === 'hevc') &&
    video.displayWidth <= 1920 &&
    within(Math.round(frameRate), 23, 60) &&
    within(await input.computeDuration(), 3, 15 * 60) &&
    (!audio ||
      (audio.codec === 'aac' &&
        audio.sampleRate <= 48_000 &&
        audio.numberOfChannels <= 2));
  return accepted
    ? {width: video.displayWidth, height: video.displayHeight}
    : 'videoFormat';
}
