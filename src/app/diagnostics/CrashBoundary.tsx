import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StatusView } from '../../components/feedback/StatusView';
import type { Services } from '../../services/services';
import { createStyles, GUTTER, useTheme } from '../../theme';
import { reportCrash, sendStoredCrashReport } from './crashReporting';

function CrashView({ onRestart }: { onRestart(): void }): ReactElement {
  const styles = useStyles();
  const { mode } = useTheme();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={mode === 'dark' ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <StatusView
          icon="construct-outline"
          tone="warning"
          title="Something went wrong"
          message="Everything you saved is safe, unsent changes too. An anonymous report helps to get this fixed."
          action={{ label: 'Back to start', icon: 'home-outline', onPress: onRestart }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

/** Reports an error thrown while rendering, and offers to mount its children anew. */
export class CrashBoundary extends Component<PropsWithChildren<{ services: Services }>> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidMount(): void {
    void sendStoredCrashReport(this.props.services);
  }

  componentDidCatch(error: unknown): void {
    void reportCrash(this.props.services, 'render', error);
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashView onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: GUTTER, paddingBottom: 80 },
}));
