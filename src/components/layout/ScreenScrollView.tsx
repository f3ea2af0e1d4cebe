import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import type { LoadState } from '../../state/api/loadState';
import { GUTTER, spacing } from '../../theme';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { ScrollContent } from './ScrollContent';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the focused field and its error above the pinned main button. */
const KEYBOARD_CLEARANCE = 130;

const [ScrollViewRefContext, useScreenScrollViewRef] =
  createRequiredContext<AnimatedRef<KeyboardAwareScrollViewRef>>('ScrollViewRefContext');
export { useScreenScrollViewRef };

interface ScreenScrollViewProps {
  onRefresh?: LoadState['refresh'];
  children: ReactNode;
}

/** The content of a screen that is not a list. */
export function ScreenScrollView({ onRefresh, children }: ScreenScrollViewProps): ReactElement {
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const paddingBottom = useBottomInset() + spacing.xxl;
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
    >
      <ScrollContent scrollViewRef={scrollViewRef} style={[styles.content, { paddingBottom }]}>
        <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
      </ScrollContent>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: GUTTER },
});
