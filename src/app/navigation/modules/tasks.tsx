import { TaskFormScreen } from '../../../screens/tasks/TaskFormScreen';
import { TaskListScreen } from '../../../screens/tasks/TaskListScreen';
import { TaskScreen } from '../../../screens/tasks/TaskScreen';
import { FORM_OPTIONS, Stack, Tab, type ModuleScreens } from '../navigators';

export const taskScreens: ModuleScreens = {
  tab: <Tab.Screen name="Tasks" component={TaskListScreen} />,
  member: (
    <>
      <Stack.Screen name="Task" component={TaskScreen} />
      <Stack.Screen name="TaskForm" component={TaskFormScreen} options={FORM_OPTIONS} />
    </>
  ),
};
