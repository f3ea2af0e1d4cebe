import mapValues from 'lodash/mapValues';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  createStyles,
  fonts,
  MAX_DISPLAY_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_HEADER_FONT_SCALE,
  textStyles,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits each `Text` inside to a header's scale, in a part of the screen that does not scroll. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for figures in columns. */
  isTabular?: boolean;
  isStruckThrough?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  isStruckThrough,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const maxFontScale = useContext(MaxFontScaleContext);
  const isDisplay = variant === 'hero' || variant === 'tabTitle';
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_FONT_SCALE : maxFontScale}
      {...props}
      style={[
        textStyles[variant],
        colorStyles[color],
        weight && weightStyles[weight],
        align && styles[align],
        isTabular && styles.tabular,
        isStruckThrough && styles.struckThrough,
        style,
      ]}
    />
  );
}

const useColorStyles = createStyles(colors => mapValues(colors, color => ({ color })));

const weightStyles = StyleSheet.create(mapValues(fonts, fontFamily => ({ fontFamily })));

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  struckThrough: { textDecorationLine: 'line-through' },
});
