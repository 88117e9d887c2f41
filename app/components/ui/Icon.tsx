import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {colors, type ColorName} from '../../styles/theme';

export type {IconDefinition};

interface IconProps {
  /** Import it by subpath: a pack's index would bring every icon into the bundle. */
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export const Icon = memo(function DecorativeIcon({
  icon,
  size = 16,
  color = 'text',
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
});
