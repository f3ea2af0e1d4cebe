import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';
import { StatusView, type StatusViewProps } from '../feedback/StatusView';

/** A status in the middle of the area that the camera or a file would fill. */
export function CenteredStatus(props: StatusViewProps): ReactElement {
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <StatusView {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GUTTER, paddingBottom: 96 },
});
