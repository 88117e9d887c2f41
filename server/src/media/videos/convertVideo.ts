import {open, writeFile, type FileHandle} from 'node:fs/promises';
import {
  Conversion,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type InputTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import pLimit from 'p-limit';
import {fileLimits, MEGABYTE} from '@ninefold/core';
import {isCutOff} from '../isCutOff';
import {damagedFile, UnusableFile} from '../unusableFile';
import type {Measures, Workbench} from '../workbench';
import {refusedCodec} from './codecNames';
import {measureVideo} from './measureVideo';
import {posterThumbnail} from './poster';

// Copying runs on the event loop in short steps, so more at once would be no faster.
const oneAtATime = pLimit(1);

// What it would print about a file goes to the sender as a refusal.
Logging.level = LogLevel.Silent;

// The library's own guess, from the first frames, is too low for a screen recording that begins still.
async function roomInIndex(
  track: InputTrack,
): Promise<{maximumPacketCount: number}> {
  return {maximumPacketCount: (await track.computePacketStats()).packetCount};
}

// The library's own file target stays open when a conversion never starts.
function targetOf(file: FileHandle): StreamTarget {
  const sink = new WritableStream<StreamTargetChunk>({
    async write({data, position}) {
      await file.write(data, 0, data.length, position);
    },
  });
  return new StreamTarget(sink, {chunked: true, chunkSize: 4 * MEGABYTE});
}

/** Copies picture and sound, untouched, into an MP4 with its index first and no tags. */
async function repack(input: Input, file: FileHandle): Promise<void> {
  const picture = await input.getPrimaryVideoTrack();
  const isTrimmed = ((await picture?.getFirstTimestamp()) ?? 0) < 0;
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({fastStart: 'reserve'}),
      target: targetOf(file),
    }),
    tracks: 'primary',
    video: roomInIndex,
    audio: roomInIndex,
    // Shrinking spares the edit list that Instagram advises against. A clip that
    // was trimmed on a phone needs its hidden first frames, so it keeps them.
    copy: {mode: 'forced', boundaryPolicy: isTrimmed ? 'expand' : 'shrink'},
    tags: {},
  });
  const [lost] = conversion.discardedTracks;
  if (lost) {
    throw new UnusableFile(await refusedCodec(lost.track));
  }
  await conversion.execute();
}

export async function convertVideo(paths: Workbench): Promise<Measures> {
  if (await isCutOff(paths.file)) {
    throw new UnusableFile(damagedFile);
  }
  return oneAtATime(async () => {
    const converted = await open(paths.converted, 'w');
    const input = new Input({
      source: new FilePathSource(paths.file),
      formats: [MP4, QTFF],
    });
    try {
      const measures = await measureVideo(input);
      await repack(input, converted);
      await writeFile(paths.thumbnail, await posterThumbnail(paths.poster));
      const {size} = await converted.stat();
      // The room kept for the index must not put a video over the limit that it met.
      return {...measures, sizeBytes: Math.min(size, fileLimits.videoBytes)};
    } finally {
      input.dispose();
      await converted.close();
    }
  });
}
