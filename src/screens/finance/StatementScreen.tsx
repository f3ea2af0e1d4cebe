import { useState, type ReactElement } from 'react';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useGetCurrentAccountQuery } from '../../state/api/generated/endpoints';
import { getQueryState } from '../../state/api/loadState';
import type { ScreenProps } from '../../types/navigation';
import { ALL_DATES } from '../../utils/periods';
import { joinDetails } from '../../utils/text';
import { defineStatementExport } from '../exports/exportDefinitions';
import { ExportSheet } from '../exports/ExportSheet';
import { AccountMenu } from './components/AccountMenu';
import { EntryButtons } from './components/EntryButtons';
import { HeaderAmount } from './components/HeaderAmount';
import { RemoveAccountDialog } from './components/RemoveAccountDialog';
import { StatementList } from './components/StatementList';
import { StatementPeriodSheet } from './components/StatementPeriodSheet';
import { getBalanceDirection, KIND_LABELS } from './financeLabels';

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactElement {
  const { data: account, ...state } = getQueryState(
    useGetCurrentAccountQuery({ id: route.params.accountId }),
  );
  const [period, setPeriod] = useState(ALL_DATES);
  const [openModal, setOpenModal] = useState<'menu' | 'period' | 'remove' | 'export'>();
  const closeModal = () => setOpenModal(undefined);

  if (!account) {
    return <MissingRecordScreen title="Account" state={state} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={account.name}
          subtitle={joinDetails(KIND_LABELS[account.kind], account.taxId)}
          actions={[
            {
              icon: 'share-outline',
              label: 'Share statement',
              onPress: () => setOpenModal('export'),
            },
            {
              icon: 'ellipsis-horizontal',
              label: 'Account options',
              onPress: () => setOpenModal('menu'),
            },
          ]}
        >
          <HeaderAmount
            amountMinor={account.balanceMinor}
            caption={getBalanceDirection(account.balanceMinor).label}
          />
        </ScreenHeader>
      }
      footer={!account.archived && <EntryButtons account={account} />}
    >
      <StatementList
        account={account}
        accountState={state}
        period={period}
        onPeriodPress={() => setOpenModal('period')}
      />
      {openModal === 'menu' && (
        <AccountMenu
          account={account}
          onRemove={() => setOpenModal('remove')}
          onClose={closeModal}
        />
      )}
      {openModal === 'period' && (
        <StatementPeriodSheet period={period} onChange={setPeriod} onClose={closeModal} />
      )}
      {openModal === 'remove' && <RemoveAccountDialog account={account} onClose={closeModal} />}
      {openModal === 'export' && (
        <ExportSheet definition={defineStatementExport(account, period)} onClose={closeModal} />
      )}
    </ScreenLayout>
  );
}
