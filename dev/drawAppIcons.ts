// Draws the phone projects' icons from the mark: npx tsx dev/drawAppIcons.ts
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';

const ANDROID = 'app/android/app/src/main/res';
const IOS = 'app/ios/Ninefold/Images.xcassets';
const colors = {page: '#f8fafc', action: '#1d4ed8', accent: '#14b8a6'};
const MARK_SIDE = 32;

/** Nine tiles of side 10, the first rounded so far that it is a dot. */
const tiles = Array.from({length: 9}, (_, index) => {
  const r = index === 0 ? 5 : 2.5;
  const edge = 10 - 2 * r;
  const turn = (x: number, y: number): string =>
    `a${r},${r} 0 0 1 ${x * r},${y * r}`;
  return {
    fill: index === 0 ? colors.accent : colors.action,
    path: [
      `M${(index % 3) * 11 + r},${Math.floor(index / 3) * 11}`,
      `h${edge} ${turn(1, 1)} v${edge} ${turn(-1, 1)}`,
      `h${-edge} ${turn(-1, -1)} v${-edge} ${turn(1, -1)} z`,
    ].join(' '),
  };
});

function picture(pixels: number, margin: number): ReturnType<typeof sharp> {
  const side = MARK_SIDE + 2 * margin;
  const paths = tiles.map(
    ({fill, path}) => `<path fill="${fill}" d="${path}"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">${paths.join('')}</svg>`,
    ),
  );
}

function vectorDrawable(dp: number, margin: number): string {
  const side = MARK_SIDE + 2 * margin;
  const paths = tiles.map(
    ({fill, path}) =>
      `        <path android:fillColor="${fill}" android:pathData="${path}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${side}"
    android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${paths.join('\n')}
    </group>
</vector>
`;
}

const files = {
  // A launcher may cut away all but the middle 66 of 108.
  [`${ANDROID}/drawable/ic_launcher_foreground.xml`]: vectorDrawable(108, 25),
  [`${ANDROID}/drawable/ic_notification.xml`]: vectorDrawable(24, 3),
  // The App Store refuses an icon with transparency.
  [`${IOS}/AppIcon.appiconset/AppIcon.png`]: await picture(1024, 10)
    .flatten({background: colors.page})
    .png()
    .toBuffer(),
  [`${IOS}/Mark.imageset/Mark@2x.png`]: await picture(176, 0).png().toBuffer(),
  [`${IOS}/Mark.imageset/Mark@3x.png`]: await picture(264, 0).png().toBuffer(),
};

for (const [path, content] of Object.entries(files)) {
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, content);
}
