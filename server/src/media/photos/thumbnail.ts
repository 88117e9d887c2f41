import sharp, {type Sharp} from 'sharp';

export const MAX_MEGAPIXELS = 65;

// A third of the widest phone at three pixels to the point, in the feed's 3:4.
const TILE = {width: 450, height: 600};
const LONGEST_SIDE = 1200;

/** Upright, in sRGB, on white where it was transparent, and without its metadata. */
export function openPhoto(source: string | Buffer): Sharp {
  return sharp(source, {
    autoOrient: true,
    // Many phones write JPEGs that draw a harmless warning.
    failOn: 'error',
    limitInputPixels: MAX_MEGAPIXELS * 1e6,
  }).flatten({background: 'white'});
}

/** The whole picture, just large enough to cover a feed tile. */
export async function makeThumbnail(source: string | Buffer): Promise<Buffer> {
  const photo = openPhoto(source);
  const {width, height} = (await photo.metadata()).autoOrient;
  const scale = Math.min(1, Math.max(TILE.width / width, TILE.height / height));
  // Only a panorama is longer than this, and loses its ends.
  const side = (length: number): number =>
    Math.min(LONGEST_SIDE, Math.round(length * scale));
  return photo.resize(side(width), side(height)).jpeg({quality: 78}).toBuffer();
}
