import { useIsFocused } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useEffect, useMemo, useState } from 'react';
import type { ListSection } from '../../../components/lists/listEntries';
import {
  useMarkNotificationsReadMutation,
  type Notification,
} from '../../../state/api/generated/endpoints';
import { useListNotificationsPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { usePagedList, type LoadState } from '../../../state/api/loadState';
import { useIsOnline } from '../../../state/hooks';

/**
 * Lists the notifications, newest first, and marks them as read while the screen is in view. Those
 * that were unread stay under "New" until the screen closes.
 */
export function useNotificationList(): { state: LoadState; sections: ListSection<Notification>[] } {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [markRead] = useMarkNotificationsReadMutation();
  const { items, ...state } = usePagedList(useListNotificationsPagesInfiniteQuery({}));
  const unreadSequences = items.filter(item => !item.isRead).map(item => item.sequence);
  const [newestUnreadSequence] = unreadSequences;
  const oldestUnreadSequence = unreadSequences.at(-1) ?? Infinity;

  const [firstNewSequence, setFirstNewSequence] = useState(Infinity);
  if (oldestUnreadSequence < firstNewSequence) {
    setFirstNewSequence(oldestUnreadSequence);
  }

  useEffect(() => {
    if (isFocused && isOnline && newestUnreadSequence !== undefined) {
      // After a failure the notifications stay unread, and the next visit marks them.
      void markRead({ markNotificationsReadInput: { throughSequence: newestUnreadSequence } });
    }
  }, [isFocused, isOnline, newestUnreadSequence, markRead]);

  const sections = useMemo(() => {
    const [newItems, earlierItems] = partition(items, item => item.sequence >= firstNewSequence);
    return [
      { title: 'New', items: newItems.map(item => ({ ...item, isRead: false })) },
      { title: 'Earlier', items: earlierItems },
    ];
  }, [items, firstNewSequence]);

  return { state, sections };
}
