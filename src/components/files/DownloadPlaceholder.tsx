import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { isRejection } from '../../state/api/failure';
import { describeFailure } from '../../state/api/failureMessages';
import type { LocalFileState } from '../../state/files/useLocalFile';
import { useIsOnline } from '../../state/hooks';
import { useTheme } from '../../theme';
import { Column } from '../layout/Stacks';
import type { ButtonProps } from '../ui/Button';
import { Text } from '../ui/Text';
import { CenteredStatus } from './CenteredStatus';

/** Fills a viewer while its file is downloaded, or after the download has failed. */
export function DownloadPlaceholder({ file }: { file: LocalFileState }): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { failure, progress } = file;
  const retry: ButtonProps = { label: 'Retry', icon: 'refresh', onPress: file.refresh };

  if (!failure) {
    return (
      <Column isFlexible align="center" justify="center">
        <ActivityIndicator
          accessible
          accessibilityLabel="Opening the file"
          size="large"
          color={colors.primary}
        />
        <Text variant="label" color="textSecondary" isTabular>
          {progress > 0 ? `Downloading… ${Math.round(progress * 100)}%` : 'Opening…'}
        </Text>
      </Column>
    );
  }
  if (!isOnline) {
    return (
      <CenteredStatus
        icon="cloud-offline-outline"
        tone="warning"
        title="You’re offline"
        message="This file isn’t on this phone yet. It opens once you’re back online."
        action={retry}
      />
    );
  }
  return (
    <CenteredStatus
      icon="alert-circle-outline"
      tone="error"
      title="Couldn’t open the file"
      message={describeFailure(failure)}
      action={isRejection(failure) ? undefined : retry}
    />
  );
}
