import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useServices } from '../../services/services';
import { useTheme } from '../../theme';

const GRADIENT_STOPS = [0, 0.62, 1];

/** A view on the green gradient. */
export function BrandBackground({ children, style, ...props }: ViewProps): ReactElement {
  const { Gradient } = useServices().views;
  const { headerStart, headerMiddle, headerEnd } = useTheme().colors;
  return (
    <View {...props} style={[{ backgroundColor: headerMiddle }, style]}>
      <Gradient
        colors={[headerStart, headerMiddle, headerEnd]}
        locations={GRADIENT_STOPS}
        angleDegrees={135}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
