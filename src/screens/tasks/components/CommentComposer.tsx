import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useAction } from '../../../components/feedback/useAction';
import { useQueuedWrite } from '../../../components/feedback/useQueuedWrite';
import { TextBox } from '../../../components/forms/TextBox';
import { UnsavedChangesGuard } from '../../../components/forms/UnsavedChangesGuard';
import { Column, Row } from '../../../components/layout/Stacks';
import { IconButton } from '../../../components/ui/IconButton';
import { LIMITS } from '../../../state/api/generated/limits';
import { useRejectedWrite } from '../../../state/offlineQueue/useRejectedWrite';
import type { LocalTask } from '../../../state/workingSet/tasks';
import { CONTROL_HEIGHT, useIsLargeText } from '../../../theme';
import { buildCommentWrite } from '../taskWrites';

interface CommentComposerProps {
  task: LocalTask;
  rejectedWriteId?: string;
  onSaved(): void;
}

export function CommentComposer({
  task,
  rejectedWriteId,
  onSaved,
}: CommentComposerProps): ReactElement {
  const isLargeText = useIsLargeText();
  const submitWrite = useQueuedWrite();
  const rejectedWrite = useRejectedWrite(rejectedWriteId, ['createTaskComment']);
  const initialText = rejectedWrite?.payload.text ?? '';
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();

  const send = useAction('Couldn’t send the comment.', async () => {
    Keyboard.dismiss();
    await submitWrite(
      buildCommentWrite(task, trimmedText, rejectedWrite?.payload.id),
      rejectedWrite,
    );
    setText('');
    onSaved();
  });

  return (
    <Row gap="sm" align="flex-end">
      <Column isFlexible>
        <TextBox
          aria-label="Comment"
          placeholder={isLargeText ? 'Comment' : 'Write a comment'}
          multiline
          numberOfLines={text === '' ? 1 : undefined}
          maxLength={LIMITS.CreateTaskCommentInput.text.maxLength}
          readOnly={send.isRunning}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
      </Column>
      <IconButton
        icon="arrow-up"
        label="Send comment"
        color="onPrimary"
        background="primary"
        size={CONTROL_HEIGHT}
        isDisabled={trimmedText === '' || send.isRunning}
        onPress={send.run}
      />
      <UnsavedChangesGuard hasChanges={trimmedText !== initialText} submit={send} />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: CONTROL_HEIGHT, maxHeight: 120 },
});
