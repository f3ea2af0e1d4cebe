import { useState, type ReactElement } from 'react';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { RowGroup } from '../../components/lists/RowGroup';
import { Button } from '../../components/ui/Button';
import { useGetFinanceEntryQuery } from '../../state/api/generated/endpoints';
import { getQueryState } from '../../state/api/loadState';
import type { ScreenProps } from '../../types/navigation';
import { AttachmentsSection } from '../archive/components/AttachmentsSection';
import { defineReceiptExport } from '../exports/exportDefinitions';
import { ExportSheet } from '../exports/ExportSheet';
import { hasMethod } from './amounts';
import { AccountRow } from './components/AccountRow';
import { EntryDetails } from './components/EntryDetails';
import { HeaderAmount } from './components/HeaderAmount';
import { VoidEntrySheet } from './components/VoidEntrySheet';
import { ENTRY_LABELS } from './financeLabels';

export function EntryScreen({ route }: ScreenProps<'Entry'>): ReactElement {
  const { data: entry, ...state } = getQueryState(
    useGetFinanceEntryQuery({ id: route.params.entryId }),
  );
  const [openModal, setOpenModal] = useState<'void' | 'receipt'>();
  const closeModal = () => setOpenModal(undefined);

  if (!entry) {
    return <MissingRecordScreen title="Entry" state={state} />;
  }
  const { title, detail } = ENTRY_LABELS[entry.type];
  const hasReceipt = !entry.voided && hasMethod(entry.type);
  return (
    <ScreenLayout
      header={
        <ScreenHeader title={title}>
          <HeaderAmount
            amountMinor={entry.amountMinor}
            caption={entry.voided ? 'Voided, and left out of the balance' : detail}
            isStruckThrough={entry.voided}
          />
        </ScreenHeader>
      }
      footer={
        hasReceipt && (
          <Button
            label="Share receipt"
            icon="share-outline"
            onPress={() => setOpenModal('receipt')}
          />
        )
      }
    >
      <ScreenScrollView onRefresh={state.refresh}>
        <RowGroup>
          <AccountRow account={entry.account} />
        </RowGroup>
        <EntryDetails entry={entry} />
        <AttachmentsSection recordType="entry" recordId={entry.id} />
        {!entry.voided && (
          <Button
            label="Void entry"
            icon="close-circle-outline"
            variant="tinted"
            tone="error"
            onPress={() => setOpenModal('void')}
          />
        )}
      </ScreenScrollView>
      {openModal === 'void' && <VoidEntrySheet entryId={entry.id} onClose={closeModal} />}
      {openModal === 'receipt' && (
        <ExportSheet definition={defineReceiptExport(entry)} onClose={closeModal} />
      )}
    </ScreenLayout>
  );
}
