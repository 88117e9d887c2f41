import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors, radius, space, type ColorName} from '../../../styles/theme';

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Each scene is three shapes, from back to front, on a square of 100. */
const scenes = {
  sea: [
    disc(50, 50, 19),
    'M0 56Q25 48 50 58T100 58V100H0Z',
    'M0 80Q25 70 50 78T100 74V100H0Z',
  ],
  hills: [
    disc(72, 26, 11),
    'M0 72L30 36L54 66L70 52L100 80V100H0Z',
    'M0 88Q28 72 56 86T100 84V100H0Z',
  ],
  plant: [
    'M20 100V44a30 30 0 0 1 60 0V100Z',
    'M50 72Q26 62 31 38Q50 46 50 72Q46 40 67 27Q76 54 50 72Z',
    'M35 71H65L61 94H39Z',
  ],
  cup: [
    'M0 76H100V100H0Z',
    'M26 44H68V48a11 11 0 0 1 -3 22Q60 80 47 80Q26 80 26 56ZM68 53V57L67 65a6 6 0 0 0 1 -12Z',
    'M39 37Q31 28 41 17Q38 27 43 31ZM53 37Q45 28 55 17Q52 27 57 31Z',
  ],
};

type Tile = [
  scene: keyof typeof scenes,
  ground: ColorName,
  ...shapes: ColorName[],
];

const feed: Tile[][] = [
  [
    ['sea', 'selectedGround', 'card', 'action', 'selected'],
    ['plant', 'successGround', 'card', 'accent', 'success'],
    ['cup', 'warningGround', 'warningLine', 'warning', 'warningLine'],
  ],
  [
    ['hills', 'warningGround', 'card', 'warningLine', 'warning'],
    ['cup', 'action', 'selected', 'card', 'selectedLine'],
    ['sea', 'successGround', 'card', 'accent', 'success'],
  ],
  [
    ['cup', 'accent', 'success', 'card', 'successGround'],
    ['plant', 'dangerGround', 'card', 'warningLine', 'warning'],
    ['hills', 'selectedLine', 'card', 'action', 'selected'],
  ],
];

interface FeedArtProps {
  rows: number;
}

/** A drawn profile grid, as decoration. */
export function FeedArt({rows}: FeedArtProps): ReactElement {
  return (
    <View aria-hidden style={styles.grid}>
      {feed.slice(0, rows).map((tiles, row) => (
        <View key={row} style={styles.row}>
          {tiles.map(([scene, ground, ...inks]) => (
            <View
              key={scene}
              style={[styles.tile, {backgroundColor: colors[ground]}]}>
              <Svg width="100%" height="100%" viewBox="0 0 100 100">
                {inks.map((ink, shape) => (
                  <Path
                    key={shape}
                    d={scenes[scene][shape]}
                    fill={colors[ink]}
                  />
                ))}
              </Svg>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {gap: space.sm},
  row: {flexDirection: 'row', gap: space.sm},
  tile: {
    flex: 1,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
});
