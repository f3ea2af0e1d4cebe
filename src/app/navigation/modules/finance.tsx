import { AccountEditorScreen } from '../../../screens/finance/AccountEditorScreen';
import { EntryFormScreen } from '../../../screens/finance/EntryFormScreen';
import { EntryScreen } from '../../../screens/finance/EntryScreen';
import { FinanceScreen } from '../../../screens/finance/FinanceScreen';
import { StatementScreen } from '../../../screens/finance/StatementScreen';
import { FORM_OPTIONS, Stack, Tab, type ModuleScreens } from '../navigators';

export const financeScreens: ModuleScreens = {
  tab: <Tab.Screen name="Finance" component={FinanceScreen} />,
  finance: (
    <>
      <Stack.Screen name="Statement" component={StatementScreen} />
      <Stack.Screen name="Entry" component={EntryScreen} />
      <Stack.Screen name="EntryForm" component={EntryFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="AccountEditor" component={AccountEditorScreen} options={FORM_OPTIONS} />
    </>
  ),
};
