import {useRef, type ReactElement, type RefObject} from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import {space} from '../../styles/theme';

interface FormScrollViewProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
}

/**
 * Keeps the focused field in view when the keyboard takes its room. Android
 * and browsers do that by themselves; iOS does not.
 */
export function FormScrollView({
  ref,
  ...rest
}: FormScrollViewProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scroll = ref ?? ownRef;
  const offset = useRef(0);

  function revealField({nativeEvent: {layout}}: LayoutChangeEvent): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scroll.current!.getNativeScrollRef()!,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + space.xxl - layout.height);
        if (y > offset.current) {
          scroll.current?.scrollTo({y});
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onLayout={Platform.OS === 'ios' ? revealField : undefined}
      scrollEventThrottle={100}
      onScroll={({nativeEvent}) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      {...rest}
    />
  );
}
