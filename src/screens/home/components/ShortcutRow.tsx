import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WrappingRow } from '../../../components/layout/Stacks';
import type { IconName } from '../../../components/ui/Icon';
import { IconDisc } from '../../../components/ui/IconDisc';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { spacing, type Tone, useIsLargeText } from '../../../theme';

interface ShortcutProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

function Shortcut({ label, icon, tone, onPress }: ShortcutProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.shortcut, isLargeText && styles.halfWidth]}
    >
      <IconDisc icon={icon} tone={tone} size={52} />
      <Text variant="badge" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function ShortcutRow(): ReactElement {
  const { navigate } = useNavigation();
  const { canSeeFinance } = useCurrentMember();
  return (
    <>
      <SectionTitle title="Quick actions" />
      <WrappingRow gap="xs" rowGap={spacing.lg} align="flex-start">
        <Shortcut
          label="Scan item"
          icon="barcode-outline"
          tone="primary"
          onPress={() => navigate('Scanner')}
        />
        <Shortcut
          label="New task"
          icon="add-circle"
          tone="info"
          onPress={() => navigate('TaskForm')}
        />
        {canSeeFinance ? (
          <Shortcut
            label="Collection"
            icon="cash"
            tone="secondary"
            onPress={() => navigate('EntryForm', { type: 'collection' })}
          />
        ) : (
          <Shortcut
            label="Book leave"
            icon="sunny"
            tone="secondary"
            onPress={() => navigate('LeaveRequestForm')}
          />
        )}
        <Shortcut
          label="Scan paper"
          icon="scan"
          tone="warning"
          onPress={() => navigate('Archive', { source: 'scan' })}
        />
      </WrappingRow>
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs },
  halfWidth: { minWidth: '45%' },
});
