import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBadge } from '../../../components/feedback/SyncBadge';
import { useAction } from '../../../components/feedback/useAction';
import { FileThumbnail } from '../../../components/files/FileThumbnail';
import { ListRow } from '../../../components/lists/ListRow';
import { Meter } from '../../../components/ui/Meter';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { describeFailure } from '../../../state/api/failureMessages';
import { useAppSelector, useWorkspace } from '../../../state/hooks';
import { spacing } from '../../../theme';
import type { QueuedUpload } from '../documentWrites';

/** A document that is queued, uploading or failed. */
export function UploadRow({ upload }: { upload: QueuedUpload }): ReactElement {
  const navigation = useNavigation();
  const { queue } = useWorkspace();
  const fraction = useAppSelector(state => state.queue.progressByWriteId[upload.id]);
  const retry = useAction('Couldn’t retry the upload.', () => queue.retry(upload));
  const {
    input,
    files: [firstFile],
  } = upload.payload;
  const rowProps = {
    title: input.title,
    leading: firstFile && <FileThumbnail source={firstFile} />,
  };

  if (upload.failure) {
    return (
      <ListRow
        {...rowProps}
        trailingControl={
          <View style={styles.retry}>
            <TextButton label="Retry" onPress={retry.run} />
          </View>
        }
        onPress={() => navigation.navigate('Sync')}
      >
        <Text variant="detail" weight="medium" color="error">
          Upload failed
        </Text>
        <Text variant="detail" color="textTertiary">
          {describeFailure(upload.failure)}
        </Text>
      </ListRow>
    );
  }
  if (fraction === undefined) {
    return <ListRow {...rowProps} detail="Queued" trailing={<SyncBadge status="pending" />} />;
  }
  const percent = Math.round(fraction * 100);
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Text
          variant="detail"
          color="textTertiary"
          align="right"
          isTabular
          style={styles.percent}
        >{`${percent}%`}</Text>
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label="Uploading"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.meter}
      >
        <Meter segments={[{ fraction, color: 'primary' }]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  retry: { paddingHorizontal: spacing.xs },
  percent: { minWidth: 36 },
  meter: { marginTop: 6 },
});
