import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../../src/services/views';

export function Gradient({ colors, locations, angleDegrees, style }: GradientProps): ReactElement {
  const stops = colors.map((color, index) => `${color} ${(locations[index] ?? 0) * 100}%`);
  return (
    <View
      style={[
        style,
        { backgroundImage: `linear-gradient(${angleDegrees}deg, ${stops.join()})` } as ViewStyle,
      ]}
    />
  );
}
