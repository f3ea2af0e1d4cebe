import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactElement } from 'react';
import { HasBottomBarContext } from '../../components/layout/useBottomInset';
import { useCurrentMember } from '../../state/session/sessionContext';
import { TabSearchProvider } from '../../utils/tabSearch';
import { companyScreens } from './modules/company';
import { financeScreens } from './modules/finance';
import { formScreens } from './modules/forms';
import { homeScreens } from './modules/home';
import { stockScreens } from './modules/stock';
import { taskScreens } from './modules/tasks';
import { Tab } from './navigators';
import { TabBar } from './TabBar';
import { useOpenPendingLinks } from './useOpenPendingLinks';

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <TabSearchProvider>{children}</TabSearchProvider>;
}

export function MainTabs(): ReactElement {
  const { canSeeFinance } = useCurrentMember();
  useOpenPendingLinks();
  return (
    <HasBottomBarContext value>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        {homeScreens.tab}
        {stockScreens.tab}
        {taskScreens.tab}
        {canSeeFinance && financeScreens.tab}
        {formScreens.tab}
        {companyScreens.tab}
      </Tab.Navigator>
    </HasBottomBarContext>
  );
}
