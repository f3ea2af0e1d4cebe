import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { NotificationRow } from './components/NotificationRow';
import { useNotificationList } from './hooks/useNotificationList';

export function NotificationsScreen(): ReactElement {
  const { state, sections } = useNotificationList();
  return (
    <ScreenLayout header={<ScreenHeader title="Notifications" />}>
      <CardList
        state={state}
        sections={sections}
        getKey={notification => notification.id}
        renderRow={notification => <NotificationRow notification={notification} />}
        empty={{
          icon: 'notifications-outline',
          title: 'You’re all caught up',
          message: 'News about your tasks, leave and documents shows up here.',
        }}
      />
    </ScreenLayout>
  );
}
