import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatusView } from '../components/feedback/StatusView';
import { Logo } from '../components/ui/Logo';
import { createStyles } from '../theme';

/** Continues the native launch screen while stored data is read. */
export function LaunchView(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.screen, styles.brand]}>
      <Logo size={96} />
    </View>
  );
}

export function StorageFailureView({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <View style={useStyles().screen}>
      <StatusView
        icon="alert-circle-outline"
        tone="error"
        title="Can’t read this phone’s storage"
        message="Your unsent changes are untouched. Free some space or restart the phone, then try again."
        action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  brand: { backgroundColor: colors.headerMiddle },
}));
