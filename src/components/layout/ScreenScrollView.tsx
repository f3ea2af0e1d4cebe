import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import type { LoadState } from '../../state/api/loadState';
import { GUTTER, spacing } from '../../theme';
import { ScrollContent } from './ScrollContent';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the focused field and its error above the pinned main button. */
const KEYBOARD_CLEARANCE = 130;

interface ScreenScrollViewProps {
  ref?: RefObject<KeyboardAwareScrollViewRef | null>;
  onRefresh?: LoadState['refresh'];
  children: ReactNode;
}

/** The content of a screen that is not a list. */
export function ScreenScrollView({
  ref,
  onRefresh,
  children,
}: ScreenScrollViewProps): ReactElement {
  const ownRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollViewRef = ref ?? ownRef;
  const paddingBottom = useBottomInset() + spacing.xxl;
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
    >
      <ScrollContent scrollViewRef={scrollViewRef} style={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollContent>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: GUTTER },
});
