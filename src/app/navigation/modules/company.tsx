import { CreateCompanyScreen } from '../../../screens/company/CreateCompanyScreen';
import { DeleteCompanyScreen } from '../../../screens/company/DeleteCompanyScreen';
import { EditCompanyScreen } from '../../../screens/company/EditCompanyScreen';
import { FirstCompanyScreen } from '../../../screens/company/FirstCompanyScreen';
import { InvitesScreen } from '../../../screens/company/InvitesScreen';
import { JoinCompanyScreen } from '../../../screens/company/JoinCompanyScreen';
import { MembersScreen } from '../../../screens/company/MembersScreen';
import { MoreScreen } from '../../../screens/settings/MoreScreen';
import { SettingsScreen } from '../../../screens/settings/SettingsScreen';
import { FORM_OPTIONS, Stack, Tab, type ModuleScreens } from '../navigators';

export const companyScreens: ModuleScreens = {
  tab: <Tab.Screen name="More" component={MoreScreen} />,
  withoutCompany: <Stack.Screen name="CreateCompany" component={FirstCompanyScreen} />,
  user: <Stack.Screen name="JoinCompany" component={JoinCompanyScreen} options={FORM_OPTIONS} />,
  member: (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} options={FORM_OPTIONS} />
    </>
  ),
  admin: (
    <>
      <Stack.Screen name="EditCompany" component={EditCompanyScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="Invites" component={InvitesScreen} />
      <Stack.Screen name="DeleteCompany" component={DeleteCompanyScreen} />
    </>
  ),
};
