import type {InputTrack} from 'mediabunny';
import type {FileFault} from '@ninefold/core';

// By mediabunny's name, or by the container's own for a codec that it does not know.
const knownAs: Record<string, string> = {
  avc: 'H.264',
  prores: 'ProRes',
  mp4v: 'MPEG-4 Visual',
  s263: 'H.263',
  jpeg: 'Motion JPEG',
  opus: 'Opus',
  vorbis: 'Vorbis',
  ac3: 'Dolby Digital',
  eac3: 'Dolby Digital Plus',
  samr: 'AMR',
};

export async function codecName(track: InputTrack): Promise<string> {
  const id = (await track.getCodec()) ?? (await track.getInternalCodecId());
  const family = String(id).replace(/^pcm-.*/, 'pcm');
  return knownAs[family] ?? family.toUpperCase().trim();
}

export async function refusedCodec(track: InputTrack): Promise<FileFault> {
  const part = track.type === 'audio' ? 'sound' : 'picture';
  return {
    code: 'unsupportedCodec',
    cause: `has its ${part} in ${await codecName(track)}, which Instagram refuses. Export it as H.264 with AAC sound`,
  };
}
