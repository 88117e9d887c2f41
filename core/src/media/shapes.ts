export interface PixelSize {
  width: number;
  height: number;
}

export interface CropArea extends PixelSize {
  x: number;
  y: number;
}

/** Width over height. The first and the last are the ends of Instagram's range. */
export const cropShapes = {'4:5': 4 / 5, '1:1': 1, '1.91:1': 1.91};
export type CropShape = keyof typeof cropShapes;

/** -1 when taller than Instagram's range, 1 when wider, and 0 within it. */
function sideOfRange(ratio: number): number {
  return (
    Number(ratio > cropShapes['1.91:1']) - Number(ratio < cropShapes['4:5'])
  );
}

/** Whole pixels, rounded so that the ratio does not cross an end of the range. */
function inWholePixels(exact: PixelSize, ratio: number): PixelSize {
  const width = Math.max(1, Math.round(exact.width));
  const height = Math.max(1, Math.round(exact.height));
  const drift = sideOfRange(width / height) - sideOfRange(ratio);
  const side = drift > 0 ? 'width' : 'height';
  const size = {width, height};
  return drift === 0 || size[side] === 1
    ? size
    : inWholePixels({...size, [side]: size[side] - 1}, ratio);
}

export function scaleSize({width, height}: PixelSize, by: number): PixelSize {
  return inWholePixels(
    {width: width * by, height: height * by},
    width / height,
  );
}

/** The largest frame of a shape. `position` runs from 0, top or left, to 1. */
export function cropArea(
  photo: PixelSize,
  shape: CropShape,
  position: number,
): CropArea {
  const ratio = cropShapes[shape];
  const width = Math.min(photo.width, photo.height * ratio);
  const frame = inWholePixels({width, height: width / ratio}, ratio);
  return {
    ...frame,
    x: Math.round((photo.width - frame.width) * position),
    y: Math.round((photo.height - frame.height) * position),
  };
}

const ROUNDING_PIXELS = 3;

/** Whether cropping would trim no more than rounding does. */
export function hasShape(photo: PixelSize, shape: CropShape): boolean {
  const {x, y} = cropArea(photo, shape, 1);
  return (
    x + y <= ROUNDING_PIXELS && sideOfRange(photo.width / photo.height) === 0
  );
}

/** The shape that cuts least away. */
export function nearestShape({width, height}: PixelSize): CropShape {
  const loss = (shape: CropShape): number =>
    Math.abs(Math.log(width / height / cropShapes[shape]));
  return (Object.keys(cropShapes) as CropShape[]).reduce((best, shape) =>
    loss(shape) < loss(best) ? shape : best,
  );
}
