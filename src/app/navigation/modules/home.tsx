import { HomeScreen } from '../../../screens/home/HomeScreen';
import { NotificationsScreen } from '../../../screens/notifications/NotificationsScreen';
import { SearchScreen } from '../../../screens/search/SearchScreen';
import { Stack, Tab, type ModuleScreens } from '../navigators';

export const homeScreens: ModuleScreens = {
  tab: <Tab.Screen name="Home" component={HomeScreen} />,
  member: (
    <>
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
    </>
  ),
};
