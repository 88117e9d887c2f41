import sharp from 'sharp';
import type {PixelSize} from '@ninefold/core';
import {drawPhoto, type Artwork} from './artwork';
import {BLOCK, changeFrame, filler, keyFrame} from './h264';

// BT.601, in the range that video uses. Colour is sampled at every second pixel.
const planes = [
  {step: 1, base: 16, red: 0.257, green: 0.504, blue: 0.098},
  {step: 2, base: 128, red: -0.148, green: -0.291, blue: 0.439},
  {step: 2, base: 128, red: 0.439, green: -0.368, blue: -0.071},
];

async function drawBlocks(artwork: Artwork & PixelSize): Promise<Buffer[]> {
  const columns = Math.ceil(artwork.width / BLOCK);
  const rows = Math.ceil(artwork.height / BLOCK);
  const width = columns * BLOCK;
  const photo = await drawPhoto({...artwork, width, height: rows * BLOCK});
  const rgb = await sharp(photo).raw().toBuffer();
  return Array.from({length: columns * rows}, (_, index) => {
    const corner =
      (Math.floor(index / columns) * width + (index % columns)) * BLOCK;
    const samples: number[] = [];
    for (const {step, base, red, green, blue} of planes) {
      for (let y = 0; y < BLOCK; y += step) {
        for (let x = 0; x < BLOCK; x += step) {
          const at = (corner + y * width + x) * 3;
          samples.push(
            base + red * rgb[at]! + green * rgb[at + 1]! + blue * rgb[at + 2]!,
          );
        }
      }
    }
    return Buffer.from(samples);
  });
}

/** H.264 frames in which dusk comes down over a picture, filled out to `totalBytes`. */
export async function drawFrames(
  artwork: Artwork & PixelSize,
  count: number,
  totalBytes: number,
): Promise<Buffer[]> {
  const day = await drawBlocks(artwork);
  const dusk = await drawBlocks({
    ...artwork,
    palette: artwork.palette === 'rose' ? 'blue' : 'rose',
  });
  const reached = (frame: number): number =>
    Math.floor((dusk.length * frame) / (count - 1));
  const frames = Array.from({length: count}, (_, frame) =>
    frame === 0
      ? keyFrame(day)
      : changeFrame(frame, dusk, reached(frame - 1), reached(frame)),
  );
  const drawnBytes = frames.reduce((sum, {length}) => sum + length, 0);
  const padding = filler(Math.floor((totalBytes - drawnBytes) / count));
  return frames.map(frame => Buffer.concat([frame, padding]));
}
