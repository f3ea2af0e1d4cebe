import { useMemo, useState, type ReactElement } from 'react';
import { NO_MATCHES, type StatusViewProps } from '../../components/feedback/StatusView';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { AddButton } from '../../components/ui/AddButton';
import { TextButton } from '../../components/ui/TextButton';
import type { TaskStatus } from '../../state/api/generated/endpoints';
import { useAppSelector } from '../../state/hooks';
import { useCurrentUser } from '../../state/session/sessionContext';
import {
  getTaskSearchText,
  selectOpenTasks,
  selectOpenTasksOfAssignee,
} from '../../state/workingSet/tasks';
import type { TabRouteProps } from '../../types/navigation';
import { filterBySearch } from '../../utils/search';
import { useTabSearch } from '../../utils/tabSearch';
import { StatusChips } from './components/StatusChips';
import { TaskListHeader } from './components/TaskListHeader';
import { TaskRow } from './components/TaskRow';
import { useTaskSections } from './hooks/useTaskSections';

const EMPTY_STATUSES = {
  mine: {
    icon: 'checkmark-done-outline',
    title: 'Nothing on your list',
    message: 'Tasks assigned to you show up here.',
  },
  all: {
    icon: 'checkbox-outline',
    title: 'Keep the work moving',
    message: 'Give each job an owner and a due date.',
  },
  todo: {
    icon: 'checkbox-outline',
    title: 'Nothing to do',
    message: 'New tasks wait here until someone starts them.',
  },
  in_progress: {
    icon: 'contrast',
    tone: 'info',
    title: 'Nothing in progress',
    message: 'Tap a task’s circle to start it.',
  },
  done: {
    icon: 'checkmark-circle-outline',
    title: 'Nothing done yet',
    message: 'Finished tasks are kept here.',
  },
  cancelled: {
    icon: 'close-circle-outline',
    tone: 'neutral',
    title: 'No cancelled tasks',
    message: 'Tasks you call off are kept here.',
  },
} satisfies Record<string, StatusViewProps>;

export function TaskListScreen({ navigation, route }: TabRouteProps<'Tasks'>): ReactElement {
  const view = route.params?.view ?? 'mine';
  const userId = useCurrentUser().id;
  const [status, setStatus] = useState<TaskStatus>('todo');
  const search = useTabSearch();
  const openTasks = useAppSelector(state =>
    view === 'mine' ? selectOpenTasksOfAssignee(state, userId) : selectOpenTasks(state),
  );
  const hasTeamTasks = useAppSelector(state => selectOpenTasks(state).length > 0);
  const matchingOpenTasks = useMemo(
    () => filterBySearch(openTasks, search, getTaskSearchText),
    [openTasks, search],
  );
  const { state, sections } = useTaskSections(
    matchingOpenTasks,
    view === 'status' ? status : undefined,
    search,
  );

  const listName = view === 'status' ? status : view;
  const isEmpty = state.isLoaded && !search && sections.every(({ items }) => items.length === 0);
  const addAction = {
    label: 'Add task',
    icon: 'add',
    onPress: () => navigation.navigate('TaskForm'),
  } as const;
  const emptyStatus: StatusViewProps = {
    ...EMPTY_STATUSES[listName],
    action: addAction,
    children: view === 'mine' && hasTeamTasks && (
      <TextButton
        label="See the team’s tasks"
        onPress={() => navigation.setParams({ view: 'all' })}
      />
    ),
  };

  return (
    <ScreenLayout
      header={
        <TaskListHeader
          openTasks={openTasks}
          view={view}
          onViewChange={value => navigation.setParams({ view: value })}
        />
      }
    >
      <CardList
        state={state}
        sections={sections}
        getKey={task => task.id}
        renderRow={task => <TaskRow task={task} showsAssignee={view !== 'mine'} />}
        scrollResetKey={listName + search}
        empty={search ? NO_MATCHES : emptyStatus}
        header={
          view === 'status' && (
            <StatusChips openTasks={matchingOpenTasks} value={status} onChange={setStatus} />
          )
        }
      />
      {!isEmpty && <AddButton {...addAction} />}
    </ScreenLayout>
  );
}
