import type {PixelSize} from '@ninefold/core';

// The least of H.264 that plays: Baseline, with each 16 by 16 block stored raw or skipped.

export const BLOCK = 16;

const PROFILE_AND_LEVEL = [66, 0xc0, 42];
export const H264_CODEC = `avc1.${Buffer.from(PROFILE_AND_LEVEL).toString('hex')}`;

const unitTypes = {
  change: 0x41,
  key: 0x65,
  sequence: 0x67,
  picture: 0x68,
  filler: 0x0c,
};

/** A number in Exp-Golomb code, as text of 0s and 1s. */
function golomb(...values: number[]): string {
  return values
    .map(value => (value + 1).toString(2))
    .map(bits => bits.padStart(bits.length * 2 - 1, '0'))
    .join('');
}

function toBytes(bits: string): Buffer {
  const bytes = bits.match(/.{1,8}/g) ?? [];
  return Buffer.from(bytes.map(byte => parseInt(byte.padEnd(8, '0'), 2)));
}

// Nothing here holds two zero bytes in a row, so no start code needs escaping.
const unit = (type: number, ...parts: Buffer[]): Buffer =>
  Buffer.concat([Buffer.of(type), ...parts]);

function withLength(lengthBytes: number, body: Buffer): Buffer {
  const length = Buffer.alloc(lengthBytes);
  length.writeUIntBE(body.length, 0, lengthBytes);
  return Buffer.concat([length, body]);
}

/** The `avcC` record, which tells a decoder the picture's size. */
export function decoderSetUp({width, height}: PixelSize): Buffer {
  const [columns, rows] = [Math.ceil(width / BLOCK), Math.ceil(height / BLOCK)];
  const trim = golomb(
    0,
    (columns * BLOCK - width) / 2,
    0,
    (rows * BLOCK - height) / 2,
  );
  const sequence = unit(
    unitTypes.sequence,
    Buffer.from(PROFILE_AND_LEVEL),
    toBytes(
      `${golomb(0, 0, 2, 1)}0${golomb(columns - 1, rows - 1)}111${trim}01`,
    ),
  );
  const picture = unit(
    unitTypes.picture,
    toBytes(`${golomb(0, 0)}00${golomb(0, 0, 0)}000${golomb(0, 0, 0)}1001`),
  );
  return Buffer.concat([
    Buffer.of(1, ...PROFILE_AND_LEVEL, 0xff, 0xe1),
    withLength(2, sequence),
    Buffer.of(1),
    withLength(2, picture),
  ]);
}

/** A whole picture. Each block is 256 luma samples, then 64 each of blue and red. */
export function keyFrame(blocks: Buffer[]): Buffer {
  const header = `${golomb(0, 7, 0)}0000${golomb(0)}00${golomb(0, 1)}`;
  const parts = blocks.flatMap((block, index) => [
    toBytes((index === 0 ? header : '') + golomb(25)),
    block,
  ]);
  return withLength(4, unit(unitTypes.key, Buffer.concat(parts), toBytes('1')));
}

/** The frame before it, with the blocks from `start` up to `end` replaced. */
export function changeFrame(
  frameNumber: number,
  blocks: Buffer[],
  start: number,
  end: number,
): Buffer {
  const count = (frameNumber % 16).toString(2).padStart(4, '0');
  let bits = `${golomb(0, 5, 0)}${count}000${golomb(0, 1)}`;
  let covered = 0;
  const parts: Buffer[] = [];
  blocks.slice(start, end).forEach((block, index) => {
    parts.push(toBytes(bits + golomb(start + index - covered, 30)), block);
    bits = '';
    covered = start + index + 1;
  });
  const skipped =
    covered < blocks.length ? golomb(blocks.length - covered) : '';
  return withLength(
    4,
    unit(unitTypes.change, Buffer.concat(parts), toBytes(`${bits}${skipped}1`)),
  );
}

/** Bytes that a decoder passes over, to follow a frame. */
export function filler(bytes: number): Buffer {
  const overhead = 6;
  return bytes < overhead
    ? Buffer.alloc(0)
    : withLength(
        4,
        unit(
          unitTypes.filler,
          Buffer.alloc(bytes - overhead, 0xff),
          toBytes('1'),
        ),
      );
}
