import sharp from 'sharp';
import {makeThumbnail} from '../photos/thumbnail';
import {recogniseFile} from '../recognise';

const holes = Array.from({length: 6}, (_, index) => 133 + index * 33)
  .flatMap(x =>
    [228, 358].map(
      y => `<rect x="${x}" y="${y}" width="19" height="14" rx="4"/>`,
    ),
  )
  .join('');

const filmFrame = `<svg xmlns="http://www.w3.org/2000/svg" width="450" height="600">
  <linearGradient id="ground" x2="1" y2="1">
    <stop stop-color="#1e3a8a"/><stop offset=".6" stop-color="#1d4ed8"/><stop offset="1" stop-color="#14b8a6"/>
  </linearGradient>
  <rect width="450" height="600" fill="url(#ground)"/>
  <g fill="#fff">
    <rect x="115" y="215" width="220" height="170" rx="18" opacity=".18"/>
    <g opacity=".55">${holes}</g>
    <path d="M206 272l50 28-50 28z" stroke="#fff" stroke-width="10" stroke-linejoin="round"/>
  </g>
</svg>`;

/** The server cannot decode video, so without a readable poster it draws a frame of film. */
export async function posterThumbnail(path: string): Promise<Buffer> {
  const sent = await recogniseFile(path)
    .then(type => (type === 'photo' ? makeThumbnail(path) : null))
    .catch(() => null);
  return sent ?? sharp(Buffer.from(filmFrame)).jpeg({quality: 88}).toBuffer();
}
