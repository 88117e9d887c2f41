import type {ReactElement, ReactNode} from 'react';
import {Modal, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {MostScaleContext} from '../Text';

interface LayerProps {
  label: string;
  /** Called for Escape and for Android's Back. */
  onClose: () => void;
  slide?: boolean;
  children: ReactNode;
}

/** A window over the app. In a browser it also traps and restores the focus. */
export function Layer({
  label,
  onClose,
  slide,
  children,
}: LayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={slide ? 'slide' : 'none'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      {/* On Android a modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <MostScaleContext value={undefined}>{children}</MostScaleContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
