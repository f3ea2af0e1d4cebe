import type { ReactElement } from 'react';
import { textStyles } from '../../theme';
import { Text, type TextProps } from './Text';

interface FigureTextProps extends TextProps {
  children: string;
  variant: 'hero' | 'figure';
  /** The number of characters that fit at full size on a 360-point screen. */
  fittingLength: number;
}

/** A large figure that gets smaller, instead of wrapping or being cut, when it is long. */
export function FigureText({ fittingLength, style, ...props }: FigureTextProps): ReactElement {
  const scale = Math.min(1, fittingLength / props.children.length);
  const fontSize = Math.round(textStyles[props.variant].fontSize * scale);
  return <Text numberOfLines={1} adjustsFontSizeToFit {...props} style={[{ fontSize }, style]} />;
}
