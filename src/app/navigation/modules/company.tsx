import { MoreScreen } from '../../../screens/settings/MoreScreen';
import { Tab, type ModuleScreens } from '../navigators';

export const companyScreens: ModuleScreens = {
  tab: <Tab.Screen name="More" component={MoreScreen} />,
};
