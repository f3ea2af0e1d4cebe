import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MenuRow, type MenuRowProps } from '../../../components/lists/MenuRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import {
  useListCurrentAccountsQuery,
  useListTasksQuery,
} from '../../../state/api/generated/endpoints';
import { useAppSelector } from '../../../state/hooks';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { selectStockItems } from '../../../state/workingSet/stockItems';
import { selectTasks } from '../../../state/workingSet/tasks';
import { addDays } from '../../../utils/dates';
import { InviteSheet } from '../../company/components/InviteSheet';

const NEW_COMPANY_DAY_COUNT = 30;

/** What a new company has yet to set up. A step leaves the list once it is done. */
export function FirstSteps(): ReactElement | null {
  const { navigate } = useNavigation();
  const { company, today, isAdmin, canSeeFinance } = useCurrentMember();
  const [isInviting, setIsInviting] = useState(false);
  const isNewCompany = company.createdAt >= addDays(today, -NEW_COMPANY_DAY_COUNT);
  const hasItems = useAppSelector(state => selectStockItems(state).length > 0);
  const hasLocalTasks = useAppSelector(state => selectTasks(state).length > 0);
  const isOnlyMember = useAppSelector(state => state.members.records.length === 1);
  const taskPage = useListTasksQuery(
    { limit: 1 },
    { skip: !isNewCompany || hasLocalTasks },
  ).currentData;
  const accountPage = useListCurrentAccountsQuery(
    { limit: 1 },
    { skip: !isNewCompany || !canSeeFinance },
  ).currentData;

  const steps: (MenuRowProps | false)[] = [
    !hasItems && {
      title: 'Add your first item',
      detail: 'Track what comes in and goes out',
      icon: 'cube-outline',
      tone: 'warning',
      onPress: () => navigate('StockItemForm'),
    },
    isAdmin &&
      !hasItems && {
        title: 'Import your items',
        detail: 'From an Excel or CSV file',
        icon: 'download-outline',
        tone: 'warning',
        onPress: () => navigate('Import', { kind: 'stockItems' }),
      },
    taskPage?.items.length === 0 && {
      title: 'Create your first task',
      detail: 'Give a job an owner and a date',
      icon: 'checkbox-outline',
      tone: 'info',
      onPress: () => navigate('TaskForm'),
    },
    accountPage?.items.length === 0 && {
      title: 'Add a customer or supplier',
      detail: 'See who owes what',
      icon: 'wallet-outline',
      onPress: () => navigate('AccountEditor'),
    },
    isAdmin &&
      isOnlyMember && {
        title: 'Invite your team',
        detail: 'Everyone gets their own sign-in',
        icon: 'person-add-outline',
        tone: 'secondary',
        onPress: () => setIsInviting(true),
      },
  ];
  const remainingSteps = steps.filter(step => !!step);
  if (!isNewCompany || remainingSteps.length === 0) {
    return null;
  }

  return (
    <>
      <SectionTitle title="Get started" />
      <RowGroup>
        {remainingSteps.map(step => (
          <MenuRow key={step.title} {...step} />
        ))}
      </RowGroup>
      {isInviting && (
        <InviteSheet onSent={() => navigate('Invites')} onClose={() => setIsInviting(false)} />
      )}
    </>
  );
}
