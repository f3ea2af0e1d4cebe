import { useState, type ReactElement } from 'react';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import type { LocalTask } from '../../state/workingSet/tasks';
import type { ScreenProps } from '../../types/navigation';
import { AttachmentsSection } from '../archive/components/AttachmentsSection';
import { CommentComposer } from './components/CommentComposer';
import { CommentRow } from './components/CommentRow';
import { StatusButtons } from './components/StatusButtons';
import { TaskSummary } from './components/TaskSummary';
import { useCommentList } from './hooks/useCommentList';
import { useTask } from './hooks/useTask';

function TaskDetail({
  task,
  navigation,
  route,
}: ScreenProps<'Task'> & { task: LocalTask }): ReactElement {
  const { rejectedWriteId } = route.params;
  const { state, comments } = useCommentList(task);
  const [sentCommentCount, setSentCommentCount] = useState(0);
  const isThreadPartial = !state.isLoaded && state.failure !== undefined && comments.length > 0;
  const editAction = {
    icon: 'create-outline',
    label: 'Edit task',
    onPress: () => navigation.navigate('TaskForm', { taskId: task.id }),
  } as const;

  function handleCommentSaved() {
    setSentCommentCount(count => count + 1);
    if (rejectedWriteId) {
      navigation.setParams({ rejectedWriteId: undefined });
    }
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title="Task" actions={[editAction]} />}
      footer={
        <CommentComposer
          key={rejectedWriteId}
          task={task}
          rejectedWriteId={rejectedWriteId}
          onSaved={handleCommentSaved}
        />
      }
    >
      <CardList
        state={state}
        items={comments}
        revealCount={sentCommentCount}
        getKey={comment => comment.id}
        renderRow={comment => <CommentRow comment={comment} />}
        header={
          <>
            <TaskSummary task={task} />
            <StatusButtons task={task} />
            <AttachmentsSection recordType="task" recordId={task.id} />
            <SectionTitle
              title="Comments"
              note={comments.length > 1 ? 'Newest first' : undefined}
            />
            {isThreadPartial && (
              <Notice
                tone="neutral"
                icon="cloud-offline-outline"
                message="Earlier comments aren’t saved on this phone."
              />
            )}
          </>
        }
        empty={
          <Text variant="label" weight="regular" color="textTertiary">
            No comments yet. Ask a question or leave an update.
          </Text>
        }
      />
    </ScreenLayout>
  );
}

export function TaskScreen(props: ScreenProps<'Task'>): ReactElement {
  const { task, state } = useTask(props.route.params.taskId);
  return task ? (
    <TaskDetail {...props} task={task} />
  ) : (
    <MissingRecordScreen title="Task" state={state} />
  );
}
