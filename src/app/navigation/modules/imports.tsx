import { ImportScreen } from '../../../screens/imports/ImportScreen';
import { FORM_OPTIONS, Stack, type ModuleScreens } from '../navigators';

export const importScreens: ModuleScreens = {
  finance: <Stack.Screen name="Import" component={ImportScreen} options={FORM_OPTIONS} />,
};
