import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { createStyles, GUTTER, spacing } from '../../theme';
import { SyncBanner } from '../feedback/SyncBanner';
import { HasBottomBarContext, useBottomInset } from './useBottomInset';

interface ScreenLayoutProps {
  header: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenLayout({ header, footer, children }: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const hasTabBar = useContext(HasBottomBarContext);
  return (
    <View style={styles.screen}>
      {header}
      <SyncBanner />
      <HasBottomBarContext value={hasTabBar || !!footer}>
        <View style={styles.content}>{children}</View>
      </HasBottomBarContext>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
