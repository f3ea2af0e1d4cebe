import type { ReactElement } from 'react';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { SkeletonRows } from '../../components/lists/SkeletonRows';
import { useCurrentMember } from '../../state/session/sessionContext';
import { ReassignTasksNotices } from '../company/components/ReassignTasksNotices';
import { AttentionSection } from './components/AttentionSection';
import { FirstSteps } from './components/FirstSteps';
import { HomeHeader } from './components/HomeHeader';
import { LoadFailureNotice } from './components/LoadFailureNotice';
import { ShortcutRow } from './components/ShortcutRow';
import { SummaryTiles } from './components/SummaryTiles';
import { WorkingSetTiles } from './components/WorkingSetTiles';
import { useHomeState } from './hooks/useHomeState';

export function HomeScreen(): ReactElement {
  const { canSeeFinance, isAdmin } = useCurrentMember();
  const state = useHomeState();
  return (
    <ScreenLayout header={<HomeHeader />}>
      <ScreenScrollView onRefresh={state.refresh}>
        <LoadFailureNotice state={state} />
        <WorkingSetTiles />
        {canSeeFinance && <SummaryTiles />}
        {isAdmin && <ReassignTasksNotices />}
        {state.isLoaded && <FirstSteps />}
        <ShortcutRow />
        {state.isLoaded ? <AttentionSection /> : !state.failure && <SkeletonRows />}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
