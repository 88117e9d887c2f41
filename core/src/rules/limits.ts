import type {Network} from '../accounts/models';
import {weightedLength} from './weightedLength';

export const MEGABYTE = 1024 * 1024;

export const fileLimits = {
  photoBytes: 8 * MEGABYTE,
  videoBytes: 100 * MEGABYTE,
};

/** A draft may break a network's limits, but not these. */
export const draftLimits = {
  captionLength: 10_000,
  noteLength: 1000,
  slides: 50,
  postsAtOnce: 100,
};

export interface VideoLimits {
  minSeconds: number;
  maxSeconds: number;
  // The rest bind only the network's API; its own app converts what it is given.
  codecs: string[];
  soundCodecs: string[];
  maxWidth: number;
  minFrameRate: number;
  maxFrameRate: number;
  maxMegabitsPerSecond: number;
  maxSampleRate: number;
  maxChannels: number;
}

export interface NetworkLimits {
  name: string;
  /** Whether the network's API also publishes for personal accounts. */
  autoForPersonal: boolean;
  captionLength: number;
  measureCaption: (caption: string) => number;
  hashtags?: {max: number; advised: number};
  mentions?: number;
  needsMedia: boolean;
  maxSlides: number;
  /** Width over height. A network that has this also cuts slides to the first one's shape. */
  photoRatio?: {min: number; max: number};
  video?: VideoLimits;
}

/** R2: one row for each network. */
export const networkLimits: Record<Network, NetworkLimits> = {
  photo: {
    name: 'Instagram',
    autoForPersonal: false,
    captionLength: 2200,
    // Instagram does not name its unit; UTF-16 is the strictest likely one.
    measureCaption: caption => caption.length,
    hashtags: {max: 30, advised: 5},
    mentions: 20,
    needsMedia: true,
    maxSlides: 10,
    photoRatio: {min: 4 / 5, max: 1.91},
    video: {
      minSeconds: 3,
      maxSeconds: 60,
      codecs: ['H.264', 'HEVC'],
      soundCodecs: ['AAC'],
      maxWidth: 1920,
      minFrameRate: 23,
      maxFrameRate: 60,
      maxMegabitsPerSecond: 25,
      maxSampleRate: 48_000,
      maxChannels: 2,
    },
  },
  shorttext: {
    name: 'X',
    autoForPersonal: true,
    captionLength: 280,
    measureCaption: weightedLength,
    needsMedia: false,
    maxSlides: 4,
  },
};
