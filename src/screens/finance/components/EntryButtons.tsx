import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { WrappingRow } from '../../../components/layout/Stacks';
import { ActionSheet, type SheetAction } from '../../../components/modals/ActionSheet';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import type {
  CurrentAccountDetail,
  FinanceEntryType,
} from '../../../state/api/generated/endpoints';
import { CONTROL_HEIGHT } from '../../../theme';
import { ENTRY_LABELS } from '../financeLabels';

const MAIN_TYPES = ['payment', 'collection'] as const;

export function EntryButtons({ account }: { account: CurrentAccountDetail }): ReactElement {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function buildAction(type: FinanceEntryType): SheetAction {
    return {
      ...ENTRY_LABELS[type],
      onPress: () => navigation.navigate('EntryForm', { type, accountId: account.id }),
    };
  }

  return (
    <>
      <WrappingRow gap="sm">
        <IconButton
          icon="add"
          label="Other entries"
          background="inset"
          shape="square"
          size={CONTROL_HEIGHT}
          onPress={() => setIsMenuOpen(true)}
        />
        {MAIN_TYPES.map(type => {
          const { title, icon, tone, onPress } = buildAction(type);
          return (
            <Button
              key={type}
              label={title}
              icon={icon}
              tone={tone}
              variant={type === 'collection' ? 'solid' : 'tinted'}
              isFlexible
              onPress={onPress}
            />
          );
        })}
      </WrappingRow>
      {isMenuOpen && (
        <ActionSheet
          title="Add an entry"
          subtitle={account.name}
          actions={[
            buildAction('sale'),
            buildAction('purchase'),
            !account.hasOpeningBalance && buildAction('opening'),
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
