import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useContext, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius, shadows, space} from '../../styles/theme';
import type {Action} from './Button';
import {IconButton} from './IconButton';
import {OverlayStateContext} from './overlays/context';
import {useLayout} from './useLayout';

const size = 56;

/** The room to leave at the end of a list that scrolls under the button. */
export const floatingButtonClearance = size + space.xxl;

/** A screen's way to add something. It rises while a toast takes its place. */
export function FloatingButton(action: Action): ReactElement {
  const {toast} = useContext(OverlayStateContext);
  const {wide} = useLayout();
  return (
    <IconButton
      {...action}
      icon={faPlus}
      color="inverse"
      style={[styles.button, toast && !wide && styles.raised]}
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
  raised: {bottom: 96},
});
