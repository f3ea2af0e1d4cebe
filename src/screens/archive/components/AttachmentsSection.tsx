import { useState, type ReactElement } from 'react';
import { Column } from '../../../components/layout/Stacks';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { IconDisc } from '../../../components/ui/IconDisc';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { TextButton } from '../../../components/ui/TextButton';
import type { AttachmentTarget } from '../../../state/api/generated/endpoints';
import { useListAttachmentsPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { usePagedList } from '../../../state/api/loadState';
import { useIsOnline } from '../../../state/hooks';
import { useQueuedUploads } from '../hooks/useQueuedUploads';
import { AddDocumentFlow, type AddDocumentStep } from './AddDocumentFlow';
import { AttachmentRow } from './AttachmentRow';
import { DocumentPickerSheet } from './DocumentPickerSheet';
import { UploadRow } from './UploadRow';

const PAGE_SIZE = 10;

/** The documents of a task, a finance entry or a stock item. */
export function AttachmentsSection(target: AttachmentTarget): ReactElement {
  const isOnline = useIsOnline();
  const [addStep, setAddStep] = useState<AddDocumentStep>();
  const [isPicking, setIsPicking] = useState(false);
  const list = usePagedList(useListAttachmentsPagesInfiniteQuery({ ...target, limit: PAGE_SIZE }));
  const uploads = useQueuedUploads(
    list.items,
    ({ attachTo }) => attachTo?.recordId === target.recordId,
  );
  const hasRows = uploads.length + list.items.length > 0;
  // A record that is still in the offline queue is unknown to the server, and has no attachments.
  const hasFailed = !list.isLoaded && list.failure !== undefined && list.failure.status !== 404;
  const failureText = isOnline
    ? 'Couldn’t load the attachments'
    : 'Earlier ones show once you’re online';

  return (
    <Column>
      {hasRows && <SectionTitle title="Attachments" />}
      <RowGroup>
        {uploads.map(upload => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
        {list.items.map(document => (
          <AttachmentRow key={document.id} document={document} target={target} />
        ))}
        {list.loadMore && <TextButton label="Show more" onPress={list.loadMore} />}
        <ListRow
          title="Attach a document"
          titleColor="primary"
          detail={hasFailed && failureText}
          leading={<IconDisc icon="attach" tone="primary" size={hasRows ? 44 : 36} />}
          trailingControl={
            hasFailed && isOnline && <TextButton label="Reload" onPress={list.refresh} />
          }
          onPress={() => setAddStep('menu')}
        />
      </RowGroup>
      <AddDocumentFlow
        title="Attach a document"
        step={addStep}
        onStepChange={setAddStep}
        destination={{ attachTo: target }}
        extraAction={{
          title: 'Choose from the archive',
          detail: 'A document that’s already filed',
          icon: 'folder-outline',
          tone: 'warning',
          onPress: () => setIsPicking(true),
        }}
      />
      {isPicking && <DocumentPickerSheet target={target} onClose={() => setIsPicking(false)} />}
    </Column>
  );
}
