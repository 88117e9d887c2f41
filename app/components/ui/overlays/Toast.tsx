import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, shadows, space, touchSize} from '../../../styles/theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useAnnouncement} from '../useAnnouncement';
import {useLayout} from '../useLayout';
import type {ToastContent} from './context';

/** Clears the bottom bar, or a modal's footer. */
const barClearance = 80;

interface ToastProps extends ToastContent {
  onDismiss: () => void;
}

export function Toast({message, action, onDismiss}: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {wide} = useLayout();
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.place,
        {bottom: insets.bottom + barClearance + (wide ? space.xl : 0)},
      ]}>
      <View role="status" style={styles.toast}>
        <View style={styles.message}>
          <Text color="inverse">{message}</Text>
        </View>
        {action && (
          <Touchable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}>
            <Text strong color="selectedLine">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  action: {
    minHeight: touchSize,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
});
