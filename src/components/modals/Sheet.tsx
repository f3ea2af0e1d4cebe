import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS, createStyles, GUTTER, radii, spacing } from '../../theme';
import { ScrollContent } from '../layout/ScrollContent';
import { FontScaleLimit, Text } from '../ui/Text';
import { DiscardDialog } from './DiscardDialog';
import { ModalWindow } from './ModalWindow';
import type { SheetController } from './useSheet';
import { SheetKeyboardContext } from './useSheetInput';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  controller: SheetController;
  title: string;
  subtitle?: string;
  /** `padded` spaces fields, `rows` lets rows reach the edges, `list` is tall and does not scroll. */
  layout?: 'padded' | 'rows' | 'list';
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
  /** Makes dismissing the sheet ask first. */
  hasChanges?: boolean;
  children: ReactNode;
}

export function Sheet({
  controller,
  title,
  subtitle,
  layout = 'padded',
  footer,
  hasChanges,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [isConfirming, setIsConfirming] = useState(false);
  // Android ignores a request for the keyboard until the modal's window has focus, after `onShow`.
  const [isKeyboardReady, setIsKeyboardReady] = useState(Platform.OS !== 'android');
  const scrollViewRef = useRef<ScrollView>(null);
  const { progress } = controller;

  function handleShow() {
    setTimeout(() => setIsKeyboardReady(true), ANIMATION_DURATION_MS);
  }

  function requestClose() {
    if (hasChanges) {
      setIsConfirming(true);
    } else {
      controller.close();
    }
  }

  function discardChanges() {
    setIsConfirming(false);
    controller.close();
  }

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      progress.set(1 - Math.max(0, translationY) / height);
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      progress.set(withTiming(1));
      if (translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(requestClose);
      }
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.value) * height }],
  }));
  const insetStyle = {
    marginTop: insets.top + spacing.xxl,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <ModalWindow title={title} onShow={handleShow} onRequestClose={requestClose}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles.container}
      >
        <Animated.View
          style={[styles.sheet, layout === 'list' && styles.tallSheet, insetStyle, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <FontScaleLimit>
                <Text role="heading" variant="title" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="detail" color="textTertiary">
                    {subtitle}
                  </Text>
                )}
              </FontScaleLimit>
            </View>
          </GestureDetector>
          {layout === 'list' ? (
            children
          ) : (
            <ScrollView ref={scrollViewRef} bounces={false} keyboardShouldPersistTaps="handled">
              <ScrollContent
                scrollViewRef={scrollViewRef}
                style={layout === 'padded' && styles.paddedContent}
              >
                <SheetKeyboardContext value={isKeyboardReady ? 'ready' : 'pending'}>
                  {children}
                </SheetKeyboardContext>
              </ScrollContent>
            </ScrollView>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      {isConfirming && (
        <DiscardDialog onDiscard={discardChanges} onCancel={() => setIsConfirming(false)} />
      )}
    </ModalWindow>
  );
}

const useStyles = createStyles(colors => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tallSheet: { flexGrow: 1 },
  header: { gap: 2, paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  paddedContent: { gap: spacing.lg, paddingHorizontal: GUTTER },
  footer: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.lg },
}));
