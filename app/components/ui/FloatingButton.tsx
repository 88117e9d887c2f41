import {useContext, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius, shadows, space} from '../../styles/theme';
import type {Action} from './Button';
import type {IconDefinition} from './Icon';
import {IconButton} from './IconButton';
import {OverlayStateContext} from './overlays/context';
import {useLayout} from './useLayout';

const size = 56;

/** The room that lets the end of a list scroll clear of the button. */
export const floatingButtonClearance = size + 2 * space.lg;

interface FloatingButtonProps extends Action {
  icon: IconDefinition;
}

/** A screen's main action, under the thumb. */
export function FloatingButton(props: FloatingButtonProps): ReactElement {
  const {toast} = useContext(OverlayStateContext);
  const {wide} = useLayout();
  return (
    <IconButton
      {...props}
      color="inverse"
      style={[styles.button, toast && !wide && styles.aboveToast]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size,
    height: size,
    borderRadius: radius.dialog,
    backgroundColor: colors.action,
    boxShadow: shadows.raised,
  },
  aboveToast: {bottom: floatingButtonClearance + space.sm},
});
