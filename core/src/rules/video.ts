import type {MediaItem} from '../media/models';
import type {VideoLimits} from './limits';
import type {Problem} from './problem';

export type SlideFault = Pick<Problem, 'code' | 'params' | 'remedy'>;
type Clip = Pick<MediaItem, 'width' | 'sizeBytes' | 'durationSec' | 'video'>;

export function lengthFault(
  {durationSec}: Clip,
  {minSeconds: min, maxSeconds: max}: VideoLimits,
): SlideFault | null {
  const duration = durationSec ?? 0;
  if (duration >= min && duration <= max) {
    return null;
  }
  // Rounded away from the limit, so that 2.999 never reads as 3.
  const round = duration < min ? Math.floor : Math.ceil;
  const seconds = round(duration * 100) / 100;
  return {code: 'videoLength', params: {seconds, min, max}};
}

/** Why a network's API would refuse this video, if it would. */
export function encodingFault(
  {width, sizeBytes, durationSec, video}: Clip,
  limits: VideoLimits,
): SlideFault | null {
  if (!video || !durationSec) {
    return null;
  }
  const remedy = 'byHand';
  const {codec, sound} = video;
  const rate = Math.round(video.frameRate);
  if (!limits.codecs.includes(codec)) {
    return {code: 'videoCodec', params: {codec}, remedy};
  }
  if (sound && !limits.soundCodecs.includes(sound.codec)) {
    return {code: 'videoSoundCodec', params: {codec: sound.codec}, remedy};
  }
  if (
    sound &&
    (sound.sampleRate > limits.maxSampleRate ||
      sound.channels > limits.maxChannels)
  ) {
    const max = limits.maxSampleRate / 1000;
    return {code: 'videoSound', params: {max}, remedy};
  }
  if (width > limits.maxWidth) {
    return {code: 'videoWidth', params: {max: limits.maxWidth}, remedy};
  }
  if (rate < limits.minFrameRate || rate > limits.maxFrameRate) {
    const params = {rate, min: limits.minFrameRate, max: limits.maxFrameRate};
    return {code: 'videoFrameRate', params, remedy};
  }
  if ((sizeBytes * 8) / durationSec > limits.maxMegabitsPerSecond * 1e6) {
    const params = {max: limits.maxMegabitsPerSecond};
    return {code: 'videoBitrate', params, remedy};
  }
  return null;
}
