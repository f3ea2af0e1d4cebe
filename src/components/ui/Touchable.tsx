import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_IN_DURATION_MS = 60;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button surface that shrinks and fades while it is pressed. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.5 : 1 - pressProgress.value * 0.25,
    transform: [{ scale: 1 - pressProgress.value * 0.03 }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: PRESS_IN_DURATION_MS }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: ANIMATION_DURATION_MS }))}
      {...props}
      style={[StyleSheet.flatten(style), pressStyle]}
    />
  );
}
