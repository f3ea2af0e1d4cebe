import { useMemo, useState, type ReactElement } from 'react';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { HeaderTabs } from '../../../components/ui/HeaderTabs';
import { SearchField } from '../../../components/ui/SearchField';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { isOverdueTask, taskSet, type LocalTask } from '../../../state/workingSet/tasks';
import { useRecordSetState } from '../../../state/workingSet/useRecordSetState';
import { formatNumber } from '../../../utils/numbers';
import { useTabSearchField } from '../../../utils/tabSearch';
import { joinDetails } from '../../../utils/text';

const VIEW_OPTIONS = [
  { value: 'mine', label: 'Mine' },
  { value: 'all', label: 'All' },
  { value: 'status', label: 'By status' },
] as const;

type TaskView = (typeof VIEW_OPTIONS)[number]['value'];

interface TaskListHeaderProps {
  openTasks: LocalTask[];
  view: TaskView;
  onViewChange(view: TaskView): void;
}

function summarizeTasks(openTasks: LocalTask[], today: string): string {
  const overdueCount = openTasks.filter(task => isOverdueTask(task, today)).length;
  return openTasks.length === 0
    ? 'No open tasks'
    : joinDetails(
        `${formatNumber(openTasks.length)} open`,
        overdueCount > 0 && `${formatNumber(overdueCount)} overdue`,
      );
}

export function TaskListHeader({
  openTasks,
  view,
  onViewChange,
}: TaskListHeaderProps): ReactElement {
  const { today } = useCurrentMember();
  const { isLoaded } = useRecordSetState(taskSet);
  const searchField = useTabSearchField();
  const [isSearching, setIsSearching] = useState(false);
  const summary = useMemo(() => summarizeTasks(openTasks, today), [openTasks, today]);

  function closeSearch() {
    setIsSearching(false);
    searchField.onChangeText('');
  }

  return (
    <ScreenHeader
      variant="tab"
      title="Tasks"
      subtitle={isLoaded ? summary : undefined}
      actions={[
        isSearching
          ? { icon: 'close', label: 'Close search', onPress: closeSearch }
          : { icon: 'search-outline', label: 'Search tasks', onPress: () => setIsSearching(true) },
      ]}
    >
      {isSearching && (
        <SearchField placeholder="Search title or description" autoFocus {...searchField} />
      )}
      <HeaderTabs options={VIEW_OPTIONS} value={view} onChange={onViewChange} />
    </ScreenHeader>
  );
}
