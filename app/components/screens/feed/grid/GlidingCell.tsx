import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Animated, StyleSheet, type ViewProps} from 'react-native';
import type {Drag} from '../drag/createDrag';
import {glide} from '../drag/motion';

export const CellContext = createContext<Drag | null>(null);

interface GlidingCellProps extends Omit<ViewProps, 'style'> {
  index: number;
  style: {left: number; top: number};
}

const home = {x: 0, y: 0};

/** The list keeps a post in one cell and moves the cell, so this slides it from where it was. */
export function GlidingCell({
  index,
  style,
  ...rest
}: GlidingCellProps): ReactElement {
  const drag = useContext(CellContext);
  const id = drag?.surface().tiles[index]?.id;
  const {left, top} = style;
  const [shift] = useState(() => new Animated.ValueXY());
  const [isGliding, setGliding] = useState(false);
  const last = useRef({id, index, left, top});

  useLayoutEffect(() => {
    const was = last.current;
    last.current = {id, index, left, top};
    if (was.id !== id) {
      shift.setValue(home);
      setGliding(false);
    } else if (was.index !== index && id !== drag?.store.get().lifted?.id) {
      shift.setValue({x: was.left - left, y: was.top - top});
      setGliding(true);
      glide(shift, home, () => setGliding(false));
    }
  }, [id, index, left, top, shift, drag]);

  return (
    <Animated.View
      {...rest}
      style={[
        style,
        isGliding && styles.above,
        {transform: shift.getTranslateTransform()},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  above: {zIndex: 1},
});
