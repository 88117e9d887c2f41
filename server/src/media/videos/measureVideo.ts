import type {Input} from 'mediabunny';
import {damagedFile, UnusableFile} from '../unusableFile';
import type {Measures} from '../workbench';
import {codecName} from './codecNames';

// Sound comes in whole packets, so it ends a little after the picture.
const SOUND_OVERHANG_SECONDS = 0.1;

export async function measureVideo(
  input: Input,
): Promise<Omit<Measures, 'sizeBytes'>> {
  const picture = await input.getPrimaryVideoTrack();
  const sound = await input.getPrimaryAudioTrack();
  if (!picture) {
    throw new UnusableFile(
      sound
        ? {code: 'unsupportedFile', cause: 'has sound but no picture'}
        : damagedFile,
    );
  }
  const pictureSeconds = await picture.computeDuration();
  const wholeSeconds = await input.computeDuration(
    sound ? [picture, sound] : [picture],
  );
  if (pictureSeconds <= 0) {
    throw new UnusableFile(damagedFile);
  }
  const seconds =
    wholeSeconds - pictureSeconds > SOUND_OVERHANG_SECONDS
      ? wholeSeconds
      : pictureSeconds;
  return {
    type: 'video',
    width: await picture.getDisplayWidth(),
    height: await picture.getDisplayHeight(),
    // Drops only the error of adding up frames: 60 must not read as 60.00000000001.
    durationSec: Number(seconds.toFixed(6)),
    video: {
      codec: await codecName(picture),
      frameRate: (await picture.computePacketStats()).averagePacketRate,
      sound: sound && {
        codec: await codecName(sound),
        sampleRate: await sound.getSampleRate(),
        channels: await sound.getNumberOfChannels(),
      },
    },
  };
}
