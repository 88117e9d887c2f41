import type {Artwork} from '../pictures/artwork';

export const pictures = {
  'Bay at dawn': {scene: 'sea', palette: 'teal'},
  'Blue hour': {scene: 'sea', palette: 'blue', shift: 90},
  'Pink tide': {scene: 'sea', palette: 'rose', shift: 130},
  'Harbour at noon': {scene: 'sea', palette: 'teal', shift: 140},
  'Huila hills': {scene: 'hills', palette: 'green'},
  'Sidama sunrise': {scene: 'hills', palette: 'clay', shift: 40},
  'Harvest ridge': {scene: 'hills', palette: 'gold', shift: 150},
  'Night roast': {scene: 'hills', palette: 'blue', shift: 110},
  'House espresso': {scene: 'cup', palette: 'gold'},
  'Rose latte': {scene: 'cup', palette: 'rose'},
  'Matcha cup': {scene: 'cup', palette: 'green'},
  'Café com leite': {scene: 'cup', palette: 'teal'},
  'Window seat': {scene: 'plant', palette: 'green'},
  'Terracotta corner': {scene: 'plant', palette: 'clay'},
  'Spring shelf': {scene: 'plant', palette: 'rose'},
  'Doorway, uncropped': {scene: 'plant', palette: 'blue', height: 1440},
} satisfies Record<string, Artwork>;

export const VIDEO_LABEL = 'Sunrise pour';

export interface PlannedPost {
  account: 'business' | 'personal' | 'x';
  /** Days from today and a wall time. Without it the post is an undated draft. */
  at?: [day: number, time: string];
  slides: (keyof typeof pictures | typeof VIDEO_LABEL)[];
  caption: string;
  note?: string;
}

const on =
  (account: PlannedPost['account']) =>
  (
    at: PlannedPost['at'],
    slides: PlannedPost['slides'],
    caption: string,
    note?: string,
  ): PlannedPost => ({
    account,
    at,
    slides,
    caption,
    note,
  });
const business = on('business');
const personal = on('personal');
const x = on('x');

export const plan: PlannedPost[] = [
  business(
    [-12, '09:00'],
    ['Night roast'],
    'The roaster runs late so that you do not have to.',
  ),
  business(
    [-10, '18:30'],
    ['Café com leite'],
    'Half coffee, half milk, all morning. #lisbon',
  ),
  business(
    [-8, '09:00'],
    ['Terracotta corner'],
    'The quiet corner is open again.',
  ),
  business([-6, '12:30'], ['Blue hour'], 'Last orders, best view.'),
  business(
    [-4, '09:00'],
    ['Huila hills'],
    'New crop from Huila: red apple, panela, a long finish. #specialtycoffee',
  ),
  business(
    [-3, '18:30'],
    ['Rose latte'],
    'The rose latte stays for one more month.',
  ),
  business(
    [-1, '08:00'],
    ['Sidama sunrise'],
    'First light over the hills, first pot on.',
  ),
  business(
    [1, '09:00'],
    ['Window seat'],
    'The window seat has a new neighbour. 🌿',
  ),
  business(
    [3, '18:30'],
    ['House espresso', 'Rose latte', 'Matcha cup'],
    'The new menu lands this week. Swipe for a first look at what’s brewing.\n\n#newmenu #coffee #lisbon',
  ),
  business(
    [5, '12:30'],
    ['Bay at dawn'],
    'Open from seven, for the early ferry.',
  ),
  business([7, '18:30'], [VIDEO_LABEL], 'Six slow seconds before the rush.'),
  business([10, '10:00'], ['Matcha cup'], 'Not a coffee day? We whisk, too.'),
  business(
    [13, '09:00'],
    ['Harvest ridge'],
    'Where this month’s beans grew up.',
  ),
  business(undefined, ['Pink tide'], 'Evening hours are coming back.'),
  personal(
    [-2, '11:00'],
    ['Harbour at noon'],
    'Delivery day, by the long way round.',
  ),
  personal(
    [2, '08:30'],
    ['Blue hour'],
    'What the bay looks like before we open.',
    'Add something calm as the music.',
  ),
  personal(
    [6, '15:00'],
    ['Window seat'],
    'Repotted, and thriving.',
    'Tag the shop as the location.',
  ),
  x(
    [-5, '10:00'],
    [],
    'The grinder is back from the workshop. Espresso service resumes at noon.',
  ),
  x(
    [1, '13:00'],
    ['House espresso'],
    'Double shots cost the same as singles until closing time.',
  ),
  x([8, '10:00'], [], 'Free cupping on the terrace, ten seats, no booking.'),
];

/** Made due at the first start, so that there is something to post by hand. */
export const waitingPost = personal(
  undefined,
  ['House espresso', 'Rose latte', 'Café com leite'],
  'Three cups from this week’s tasting table. Which one should stay on the menu?\n\n#specialtycoffee #lisbon #cupping',
  'Tag @harborcoffee on the first slide.',
);
