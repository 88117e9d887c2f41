import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  colors,
  tightTextScale,
  typography,
  type ColorName,
} from '../../styles/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  strong?: boolean;
  centered?: boolean;
}

export const MostScaleContext = createContext<number | undefined>(undefined);

interface TightTextProps {
  children: ReactNode;
}

/** Text inside grows less with the device's text size, so that bars and strips leave room for the content. */
export function TightText({children}: TightTextProps): ReactElement {
  return <MostScaleContext value={tightTextScale}>{children}</MostScaleContext>;
}

export function Text({
  variant = 'body',
  color = 'text',
  strong,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const mostScale = useContext(MostScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      style={[
        typography[variant],
        {color: colors[color]},
        strong && styles.strong,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  strong: {fontWeight: '600'},
  centered: {textAlign: 'center'},
});
