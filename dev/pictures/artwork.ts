import sharp from 'sharp';

type Palette = [sky: string, horizon: string, middle: string, ground: string];
type Scene = (palette: Palette, shift: number) => string;

const palettes = {
  teal: ['#d9f2ef', '#6cc5c0', '#2a7f8c', '#153d52'],
  green: ['#eef3d8', '#b5d287', '#5a8f5a', '#24463a'],
  gold: ['#fff1c6', '#f7cd66', '#d08a2e', '#6b4220'],
  clay: ['#fde3c4', '#f6a169', '#b5523a', '#5a2c2b'],
  rose: ['#fbe0e6', '#f2a0b5', '#a8557b', '#43244d'],
  blue: ['#dfe8fb', '#8fb0f0', '#4565b8', '#1c2a5e'],
} satisfies Record<string, Palette>;

// Drawn on a canvas of 400 by 500.
const scenes = {
  sea: ([, , middle, ground], shift) => `
    <circle cx="${130 + shift}" cy="265" r="72" fill="#fff" opacity=".9"/>
    <path d="M0 295q100-35 200 0t200-5v210H0z" fill="${middle}"/>
    <path d="M0 395q95-50 205-5t195-10v120H0z" fill="${ground}"/>`,
  hills: ([, , middle, ground], shift) => `
    <circle cx="${300 - shift}" cy="125" r="48" fill="#fff" opacity=".9"/>
    <path d="M0 350l115-135 72 88 90-118 123 165v150H0z" fill="${middle}"/>
    <path d="M0 415q95-85 195-15t205-20v120H0z" fill="${ground}"/>`,
  cup: ([, , middle, ground]) => `
    <path d="M0 375h400v125H0z" fill="${middle}"/>
    <ellipse cx="200" cy="386" rx="128" ry="18" fill="${ground}"/>
    <path d="M108 243h176v80a57 57 0 0 1-57 57h-62a57 57 0 0 1-57-57z" fill="#fff"/>
    <circle cx="294" cy="296" r="30" fill="none" stroke="#fff" stroke-width="15"/>
    <path d="M170 122q20 22 0 46t0 46M222 122q20 22 0 46t0 46" fill="none" stroke="#fff"
      stroke-width="9" stroke-linecap="round" opacity=".8"/>`,
  plant: ([, , middle, ground]) => `
    <path d="M70 500V245a130 130 0 0 1 260 0v255z" fill="#fff" opacity=".5"/>
    <path d="M198 392Q100 310 143 205q70 70 55 187M198 392q-14-135 72-205 46 120-72 205" fill="${middle}"/>
    <path d="M152 388h96l-13 88h-70z" fill="${ground}"/>`,
} satisfies Record<string, Scene>;

export interface Artwork {
  scene?: keyof typeof scenes;
  palette?: keyof typeof palettes;
  /** Moves the sun, to tell pictures of one scene apart. */
  shift?: number;
  width?: number;
  height?: number;
}

/** A JPEG in the look of a coffee brand's feed. */
export function drawPhoto({
  scene = 'cup',
  palette = 'gold',
  shift = 0,
  width = 1080,
  height = 1350,
}: Artwork = {}): Promise<Buffer> {
  const colors = palettes[palette];
  const draw: Scene = scenes[scene];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 400 500" preserveAspectRatio="xMidYMid slice">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="${colors[0]}"/><stop offset=".8" stop-color="${colors[1]}"/>
      </linearGradient>
      <path d="M0 0h400v500H0z" fill="url(#sky)"/>${draw(colors, shift)}
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg({quality: 90}).toBuffer();
}

/** A different picture for each number. */
export function nthArtwork(index: number): Artwork {
  const sceneNames = Object.keys(scenes) as (keyof typeof scenes)[];
  const paletteNames = Object.keys(palettes) as (keyof typeof palettes)[];
  return {
    scene: sceneNames[index % sceneNames.length],
    palette:
      paletteNames[(index + Math.floor(index / 12)) % paletteNames.length],
    shift: (index * 37) % 150,
  };
}
