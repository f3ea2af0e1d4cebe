import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useGetUnreadCountQuery } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { formatWeekdayDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { getFirstName, joinDetails } from '../../../utils/text';

function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const { user, company, today } = useCurrentMember();
  const unreadCount = useGetUnreadCountQuery().data?.unreadCount ?? 0;

  return (
    <ScreenHeader
      variant="tab"
      title={`${getGreeting(new Date().getHours())}, ${getFirstName(user.displayName)}`}
      subtitle={joinDetails(company.name, formatWeekdayDate(today))}
      actions={[
        { icon: 'search-outline', label: 'Search', onPress: () => navigation.navigate('Search') },
        {
          icon: 'notifications-outline',
          label:
            unreadCount > 0
              ? `Notifications, ${formatNumber(unreadCount)} unread`
              : 'Notifications',
          badgeCount: unreadCount,
          onPress: () => navigation.navigate('Notifications'),
        },
      ]}
    />
  );
}
