import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  type Rotation,
} from 'mediabunny';
import type {Artwork} from './artwork';
import {decoderSetUp, H264_CODEC} from './h264';
import {drawFrames} from './videoFrames';

const pictureCodecs = {
  avc: H264_CODEC,
  vp9: 'vp09.00.10.08',
  av1: 'av01.0.04M.08',
};

const SAMPLE_RATE = 48_000;

// One packet of stereo silence in each codec.
const silences = {
  aac: {
    codec: 'mp4a.40.2',
    setUp: '1190',
    packet: '211004608c1c',
    samples: 1024,
  },
  opus: {
    codec: 'opus',
    setUp: '4f707573486561640102000080bb0000000000',
    packet: 'fcfffe',
    samples: 960,
  },
  'pcm-s16': {
    codec: 'pcm-s16',
    setUp: '',
    packet: '00'.repeat(3840),
    samples: 960,
  },
};

export interface Clip extends Artwork {
  seconds?: number;
  frameRate?: number;
  container?: 'mp4' | 'mov';
  index?: 'first' | 'last' | 'fragmented';
  /** Only `avc`, which is H.264, plays. The others are that codec's headers alone. */
  codec?: keyof typeof pictureCodecs;
  sound?: keyof typeof silences;
  rotation?: Rotation;
  /** As phones write it: `+38.7223-009.1393/`. */
  location?: string;
  /** Fills the picture out to this size. The index and any sound come on top. */
  pictureBytes?: number;
}

const fastStarts = {
  first: 'in-memory',
  last: false,
  fragmented: 'fragmented',
} as const;

function addSilence(
  output: Output,
  sound: keyof typeof silences,
): (seconds: number) => Promise<void> {
  const {codec, setUp, packet, samples} = silences[sound];
  const source = new EncodedAudioPacketSource(sound);
  output.addAudioTrack(source);
  const decoderConfig = {
    codec,
    sampleRate: SAMPLE_RATE,
    numberOfChannels: 2,
    description: Buffer.from(setUp, 'hex'),
  };
  const length = samples / SAMPLE_RATE;
  const bytes = Buffer.from(packet, 'hex');
  return async seconds => {
    for (let count = 0; count * length < seconds; count++) {
      await source.add(
        new EncodedPacket(bytes, 'key', count * length, length),
        {decoderConfig},
      );
    }
  };
}

/** A playable video. It takes 3 bytes for each pixel, whatever its length. Sides are even. */
export async function drawVideo({
  seconds = 4,
  frameRate = 30,
  width = 144,
  height = 180,
  container = 'mp4',
  index = 'first',
  codec = 'avc',
  sound,
  rotation,
  location,
  pictureBytes = 0,
  ...artwork
}: Clip = {}): Promise<Buffer> {
  const Format = container === 'mp4' ? Mp4OutputFormat : MovOutputFormat;
  const target = new BufferTarget();
  const output = new Output({
    format: new Format({fastStart: fastStarts[index], metadataFormat: 'udta'}),
    target,
  });
  const picture = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(picture, {rotation});
  const writeSilence = sound && addSilence(output, sound);
  output.setMetadataTags(location ? {raw: {'©xyz': location}} : {});
  await output.start();

  const count = Math.max(2, Math.round(seconds * frameRate));
  const frames = await drawFrames(
    {...artwork, width, height},
    count,
    pictureBytes,
  );
  const decoderConfig = {
    codec: pictureCodecs[codec],
    codedWidth: width,
    codedHeight: height,
    description: codec === 'avc' ? decoderSetUp({width, height}) : undefined,
  };
  const length = seconds / count;
  for (const [number, frame] of frames.entries()) {
    const type = number === 0 ? 'key' : 'delta';
    await picture.add(new EncodedPacket(frame, type, number * length, length), {
      decoderConfig,
    });
  }
  await writeSilence?.(seconds);
  await output.finalize();
  return Buffer.from(target.buffer!);
}
