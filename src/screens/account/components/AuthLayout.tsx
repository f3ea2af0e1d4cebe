import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandBackground } from '../../../components/layout/BrandBackground';
import { createStyles, radii, spacing } from '../../../theme';

/** Keeps the focused field, its error and the main button above the keyboard. */
const KEYBOARD_CLEARANCE = 170;
const ESTIMATED_HEADER_HEIGHT = 270;

interface AuthLayoutProps {
  header: ReactNode;
  /** Placed at the end of the panel. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The signed-out screens: a header on the gradient, and a panel that scrolls up over it. */
export function AuthLayout({ header, footer, children }: AuthLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.keyboardBackdrop} />
      <BrandBackground
        style={[styles.background, { height: insets.top + headerHeight + radii.sheet }]}
      />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs }]}>
          {children}
          <View style={styles.footer}>{footer}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.headerMiddle },
  // Continues the panel behind a translucent keyboard.
  keyboardBackdrop: {
    position: 'absolute',
    top: '50%',
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
  background: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  footer: { marginTop: 'auto' },
}));
