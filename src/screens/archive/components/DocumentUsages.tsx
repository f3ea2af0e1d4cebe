import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { TextButton } from '../../../components/ui/TextButton';
import type { DocumentUsage } from '../../../state/api/generated/endpoints';
import { useListDocumentUsagesPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { usePagedList } from '../../../state/api/loadState';
import { formatFullDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const RECORD_TYPES = {
  task: { label: 'Task', icon: 'checkbox-outline', tone: 'secondary' },
  entry: { label: 'Finance entry', icon: 'wallet-outline', tone: 'primary' },
  item: { label: 'Stock item', icon: 'cube-outline', tone: 'warning' },
} as const;

export function DocumentUsages({ documentId }: { documentId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { items, loadMore } = usePagedList(
    useListDocumentUsagesPagesInfiniteQuery({ id: documentId }),
  );

  function openRecord({ recordType, recordId }: DocumentUsage) {
    switch (recordType) {
      case 'task':
        return navigation.navigate('Task', { taskId: recordId });
      case 'entry':
        return navigation.navigate('Entry', { entryId: recordId });
      case 'item':
        return navigation.navigate('StockItem', { itemId: recordId });
    }
  }

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Attached to" />
      <RowGroup>
        {items.map(usage => {
          const { label, ...iconProps } = RECORD_TYPES[usage.recordType];
          return (
            <MenuRow
              key={usage.sequence}
              {...iconProps}
              title={usage.title}
              detail={joinDetails(label, usage.date && formatFullDate(usage.date))}
              onPress={() => openRecord(usage)}
            />
          );
        })}
        {loadMore && <TextButton label="Show more" onPress={loadMore} />}
      </RowGroup>
    </>
  );
}
