import sumBy from 'lodash/sumBy';
import { useMemo, useState, type ReactElement } from 'react';
import { NO_MATCHES } from '../../components/feedback/StatusView';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { AddButton } from '../../components/ui/AddButton';
import { SearchField } from '../../components/ui/SearchField';
import { refreshStates } from '../../state/api/loadState';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/text';
import { AddDocumentFlow, type AddDocumentStep } from './components/AddDocumentFlow';
import { DocumentRow } from './components/DocumentRow';
import { FolderGrid } from './components/FolderGrid';
import { UploadRow } from './components/UploadRow';
import { isInFolder, useDocumentSearch } from './hooks/useDocumentSearch';
import { useFolders } from './hooks/useFolders';
import { useQueuedUploads } from './hooks/useQueuedUploads';

const EMPTY_ARCHIVE = {
  icon: 'folder-open-outline',
  title: 'Keep every paper in one place',
  message: 'Scan invoices, contracts and receipts.',
} as const;

const EMPTY_FOLDER = {
  icon: 'folder-open-outline',
  title: 'This folder is empty',
  message: 'Its documents were moved or deleted.',
} as const;

export function ArchiveScreen({ navigation, route }: ScreenProps<'Archive'>): ReactElement {
  const { folder, source } = route.params ?? {};
  const [addStep, setAddStep] = useState<AddDocumentStep>(source);
  const [searchText, setSearchText] = useState('');
  const { items: documents, search, ...state } = useDocumentSearch(searchText, folder);
  const { folders, ...folderState } = useFolders();
  const uploads = useQueuedUploads(documents, input => !search && isInFolder(input, folder));
  const isOverview = !folder && !search;
  const sections = useMemo(
    () => [{ title: isOverview ? 'Recent' : undefined, items: [...uploads, ...documents] }],
    [isOverview, uploads, documents],
  );
  const documentCount = sumBy(
    folders.filter(({ name }) => isInFolder({ folder: name }, folder)),
    group => group.documentCount,
  );
  const subtitle =
    documentCount + uploads.length > 0
      ? formatCount(documentCount + uploads.length, 'document')
      : 'No documents yet';
  const isEmpty = state.isLoaded && !search && uploads.length + documents.length === 0;
  const addAction = {
    label: 'Add document',
    icon: 'add',
    onPress: () => setAddStep('menu'),
  } as const;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={folder ?? 'Archive'}
          subtitle={folderState.isLoaded ? subtitle : undefined}
        >
          <SearchField
            placeholder={folder ? 'Search this folder' : 'Search title, tag or text'}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      }
    >
      <CardList
        state={{ ...state, refresh: () => refreshStates([state, folderState]) }}
        sections={sections}
        getKey={item => item.id}
        renderRow={item =>
          'payload' in item ? <UploadRow upload={item} /> : <DocumentRow document={item} />
        }
        scrollResetKey={search}
        empty={
          search ? NO_MATCHES : { ...(folder ? EMPTY_FOLDER : EMPTY_ARCHIVE), action: addAction }
        }
        header={
          isOverview &&
          folders.length > 0 && (
            <FolderGrid
              folders={folders}
              onOpen={name => navigation.push('Archive', { folder: name })}
            />
          )
        }
      />
      {!isEmpty && <AddButton {...addAction} />}
      <AddDocumentFlow
        title="Add a document"
        step={addStep}
        onStepChange={setAddStep}
        destination={{ folder }}
      />
    </ScreenLayout>
  );
}
