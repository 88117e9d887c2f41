import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  colors,
  radius,
  space,
  tightTextScale,
  tones,
  touchSize,
  type Tone,
} from '../../styles/theme';
import type {Action} from './Button';
import {Icon, type IconDefinition} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconDefinition;
  action?: Action;
  onDismiss?: () => void;
  /** A strip from edge to edge, in place of a rounded box. */
  flush?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
  flush,
}: BannerProps): ReactElement {
  const {t} = useTranslation();
  const {ink, ground} = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.banner,
        flush && styles.flush,
        {backgroundColor: colors[ground]},
      ]}>
      {icon && <Icon icon={icon} color={ink} />}
      <View style={styles.words}>
        {title ? (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={ink}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="label"
            color={ink}
            centered
            maxFontSizeMultiplier={tightTextScale}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon={faXmark}
          color={ink}
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.control,
  },
  flush: {paddingLeft: space.lg, paddingRight: space.sm, borderRadius: 0},
  words: {flex: 1, paddingVertical: space.sm, paddingRight: space.xs},
  action: {
    minHeight: touchSize,
    minWidth: touchSize,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
