import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector, useIsOnline } from '../../state/hooks';
import { selectQueuedWrites, selectStoppedWrites } from '../../state/offlineQueue/queueSlice';
import { useSession } from '../../state/session/sessionContext';
import { GUTTER, MIN_TARGET_SIZE, spacing, useTheme, type Tone } from '../../theme';
import { formatCount } from '../../utils/text';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { Icon, type IconName } from '../ui/Icon';
import { FontScaleLimit, Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** Online writes pass through the queue too; one that settles within this time shows no banner. */
const SETTLE_DELAY_MS = 1000;

interface BannerContent {
  title: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
}

function useBannerContent(): BannerContent | undefined {
  const isOnline = useIsOnline();
  const queuedCount = useAppSelector(state => selectQueuedWrites(state).length);
  const stoppedCount = useAppSelector(state => selectStoppedWrites(state).length);
  const hasBacklog = useDebouncedValue(queuedCount > 0, SETTLE_DELAY_MS) && queuedCount > 0;
  const detail = queuedCount > 0 ? `${formatCount(queuedCount, 'change')} waiting` : undefined;

  if (!isOnline) {
    return { title: 'Offline', detail, icon: 'cloud-offline-outline', tone: 'warning' };
  }
  if (hasBacklog && stoppedCount > 0) {
    return {
      title: 'Needs your attention',
      detail: formatCount(stoppedCount, 'change'),
      icon: 'alert-circle',
      tone: 'error',
    };
  }
  return hasBacklog ? { title: 'Syncing', detail, icon: 'sync-outline', tone: 'info' } : undefined;
}

export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const route = useRoute();
  const { colors } = useTheme();
  const { membership, endedCompany } = useSession();
  const content = useBannerContent();
  if (!content || endedCompany) {
    return null;
  }
  const { title, detail, icon, tone } = content;
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} size={18} />
      <FontScaleLimit>
        <Text variant="detail" weight="medium" color={tone} style={styles.text}>
          <Text variant="detail" weight="bold" color={tone}>
            {title}
          </Text>
          {detail !== undefined && ` · ${detail}`}
        </Text>
        {membership && route.name !== 'Sync' && (
          <TextButton label="View" color={tone} onPress={() => navigation.navigate('Sync')} />
        )}
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: GUTTER,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
