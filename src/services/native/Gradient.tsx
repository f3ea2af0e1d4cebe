import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../views';

export function Gradient({ angleDegrees, ...props }: GradientProps): ReactElement {
  return <LinearGradient {...props} useAngle angle={angleDegrees} />;
}
