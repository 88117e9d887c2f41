import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import type {MoveLock} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../../styles/theme';
import {Icon, Text} from '../../../ui';

interface LockReasonProps {
  lock: MoveLock;
}

export function LockReason({lock}: LockReasonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.cover}>
      <Icon icon={faLock} color="inverse" />
      <Text
        variant="label"
        color="inverse"
        centered
        maxFontSizeMultiplier={1.2}>
        {t(`feed.locks.${lock}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.scrim,
  },
});
