import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { listOptions } from '../../../components/forms/listOptions';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { requireText } from '../../../components/forms/validators';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { describeFailure } from '../../../state/api/failureMessages';
import { LIMITS } from '../../../state/api/generated/limits';
import { useTaskForm, type TaskFormOptions } from '../hooks/useTaskForm';
import { getReachableStatuses } from '../statusTransitions';
import { PRIORITY_LABELS, STATUS_BADGES } from '../taskLabels';
import { AssigneeField } from './AssigneeField';

const TASK_LIMITS = LIMITS.CreateTaskInput;
const PRIORITY_OPTIONS = listOptions(PRIORITY_LABELS);

export function TaskForm(options: TaskFormOptions): ReactElement {
  const navigation = useNavigation();
  const { form, submit, editedTask, rejectedWrite } = useTaskForm(options, navigation.goBack);
  const { control } = form;
  const isStatusRejected =
    rejectedWrite?.kind === 'updateTask' && 'status' in rejectedWrite.payload;

  return (
    <FormScreen
      title={editedTask ? 'Edit task' : 'New task'}
      submitLabel="Save task"
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      {rejectedWrite?.failure && (
        <Notice tone="warning" icon="warning" message={describeFailure(rejectedWrite.failure)} />
      )}
      {isStatusRejected && editedTask && (
        <Card>
          <SelectField
            control={control}
            name="status"
            label="Status"
            options={getReachableStatuses(editedTask.status).map(value => ({
              value,
              label: STATUS_BADGES[value].label,
            }))}
          />
        </Card>
      )}
      <Card>
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="What needs doing?"
          rules={{ validate: requireText('Enter a title') }}
          maxLength={TASK_LIMITS.title.maxLength}
          autoFocus={!options.task}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <TextField
          control={control}
          name="description"
          label="Description (optional)"
          maxLength={TASK_LIMITS.description.maxLength}
          multiline
        />
      </Card>
      <Card>
        <AssigneeField form={form} />
        <DateField
          control={control}
          name="dueDate"
          label="Due date"
          placeholder="No due date"
          isClearable
        />
        <SelectField
          control={control}
          name="priority"
          label="Priority"
          options={PRIORITY_OPTIONS}
        />
      </Card>
    </FormScreen>
  );
}
