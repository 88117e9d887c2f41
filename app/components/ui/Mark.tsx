import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Rect} from 'react-native-svg';
import {colors} from '../../styles/theme';

const tilesAfterTheDot = [1, 2, 3, 4, 5, 6, 7, 8];

interface MarkProps {
  size?: number;
}

export function Mark({size = 28}: MarkProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Circle cx={5} cy={5} r={5} fill={colors.accent} />
        {tilesAfterTheDot.map(tile => (
          <Rect
            key={tile}
            x={(tile % 3) * 11}
            y={Math.floor(tile / 3) * 11}
            width={10}
            height={10}
            rx={2.5}
            fill={colors.action}
          />
        ))}
      </Svg>
    </View>
  );
}
