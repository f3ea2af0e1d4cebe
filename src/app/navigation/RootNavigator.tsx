import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { MembershipEndedScreen } from '../../screens/sync/MembershipEndedScreen';
import { SyncScreen } from '../../screens/sync/SyncScreen';
import { useSession, type Session } from '../../state/session/sessionContext';
import { useTheme } from '../../theme';
import { ignoreClosedScreens } from './ignoreClosedScreens';
import { MainTabs } from './MainTabs';
import { accountScreens } from './modules/account';
import { archiveScreens } from './modules/archive';
import { companyScreens } from './modules/company';
import { financeScreens } from './modules/finance';
import { formScreens } from './modules/forms';
import { homeScreens } from './modules/home';
import { importScreens } from './modules/imports';
import { leaveScreens } from './modules/leave';
import { stockScreens } from './modules/stock';
import { taskScreens } from './modules/tasks';
import { Stack, type ModuleScreens } from './navigators';

const MODULES = [
  accountScreens,
  archiveScreens,
  companyScreens,
  financeScreens,
  formScreens,
  homeScreens,
  importScreens,
  leaveScreens,
  stockScreens,
  taskScreens,
];

const GROUPS_BY_ROLE = {
  staff: ['user', 'member'],
  finance: ['user', 'member', 'finance'],
  admin: ['user', 'member', 'finance', 'admin'],
} as const;

function getReachableGroups({
  user,
  membership,
  endedCompany,
}: Session): readonly (keyof ModuleScreens)[] {
  if (endedCompany) {
    return [];
  }
  if (membership) {
    return GROUPS_BY_ROLE[membership.role];
  }
  return user ? ['withoutCompany', 'user'] : ['signedOut'];
}

export function RootNavigator(): ReactElement {
  const session = useSession();
  const { mode } = useTheme();
  return (
    <NavigationContainer theme={mode === 'dark' ? DarkTheme : DefaultTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={ignoreClosedScreens}>
        {session.endedCompany && (
          <Stack.Screen name="MembershipEnded" component={MembershipEndedScreen} />
        )}
        {session.membership && (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="Sync" component={SyncScreen} />
          </>
        )}
        {getReachableGroups(session).map(group =>
          MODULES.map((screens, index) => (
            <Fragment key={`${group}${index}`}>{screens[group]}</Fragment>
          )),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
