import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../../components/feedback/useAction';
import { WrappingRow } from '../../../components/layout/Stacks';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { describeFailure } from '../../../state/api/failureMessages';
import { useWorkspace } from '../../../state/hooks';
import type { QueuedWrite } from '../../../state/offlineQueue/queuedWrite';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { buildEditAction } from '../writeKinds';
import { WriteSummaryRow } from './WriteSummaryRow';

/** A rejected or failed write, with its reason and what the user can do about it. */
export function StoppedWriteRow({
  write,
  onDiscard,
}: {
  write: QueuedWrite;
  onDiscard(): void;
}): ReactElement {
  const navigation = useNavigation();
  const { queue } = useWorkspace();
  const retry = useAction('Couldn’t retry the change.', () => queue.retry(write));
  const { failure } = write;
  return (
    <>
      <WriteSummaryRow write={write}>
        {failure && (
          <Text variant="detail" weight="semibold" color="error">
            {joinDetails(
              describeFailure(failure),
              failure.currentQuantity && `${formatNumber(failure.currentQuantity)} on record`,
            )}
          </Text>
        )}
      </WriteSummaryRow>
      <WrappingRow gap="sm" style={styles.actions}>
        <Button label="Retry" variant="tinted" tone="neutral" isFlexible onPress={retry.run} />
        {write.status === 'rejected' && (
          <>
            <Button
              label="Edit"
              variant="tinted"
              isFlexible
              onPress={() => navigation.dispatch(buildEditAction(write))}
            />
            <Button label="Discard" variant="tinted" tone="error" isFlexible onPress={onDiscard} />
          </>
        )}
      </WrappingRow>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
