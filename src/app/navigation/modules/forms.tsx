import { FormBuilderScreen } from '../../../screens/forms/FormBuilderScreen';
import { FormFillScreen } from '../../../screens/forms/FormFillScreen';
import { FormListScreen } from '../../../screens/forms/FormListScreen';
import { FormSubmissionScreen } from '../../../screens/forms/FormSubmissionScreen';
import { FormTemplateScreen } from '../../../screens/forms/FormTemplateScreen';
import { FORM_OPTIONS, Stack, Tab, type ModuleScreens } from '../navigators';

export const formScreens: ModuleScreens = {
  tab: <Tab.Screen name="Forms" component={FormListScreen} />,
  member: (
    <>
      <Stack.Screen name="FormTemplate" component={FormTemplateScreen} />
      <Stack.Screen name="FormFill" component={FormFillScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="FormSubmission" component={FormSubmissionScreen} />
    </>
  ),
  admin: <Stack.Screen name="FormBuilder" component={FormBuilderScreen} />,
};
