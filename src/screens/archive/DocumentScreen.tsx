import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { HeaderTabs } from '../../components/ui/HeaderTabs';
import {
  useGetDocumentQuery,
  type ArchiveDocumentDetail,
} from '../../state/api/generated/endpoints';
import { getQueryState, type LoadState } from '../../state/api/loadState';
import { useLocalFile } from '../../state/files/useLocalFile';
import { useCurrentMember } from '../../state/session/sessionContext';
import type { ScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/text';
import { DocumentActions } from './components/DocumentActions';
import { DocumentFacts } from './components/DocumentFacts';
import { DocumentNotFound } from './components/DocumentNotFound';
import { DocumentPreview } from './components/DocumentPreview';
import { DocumentUsages } from './components/DocumentUsages';

const TABS = [
  { value: 'preview', label: 'Preview' },
  { value: 'details', label: 'Details' },
];

function DocumentViewer({
  document,
  onRefresh,
}: {
  document: ArchiveDocumentDetail;
  onRefresh: LoadState['refresh'];
}): ReactElement {
  const navigation = useNavigation();
  const { user, isAdmin } = useCurrentMember();
  const [tab, setTab] = useState('preview');
  const file = useLocalFile(document);
  const canEdit = isAdmin || document.uploadedBy === user.id;
  const openForm = () => navigation.navigate('EditDocument', { documentId: document.id });
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={document.title}
          subtitle={joinDetails(document.folder, document.restricted && 'Restricted')}
          actions={[
            canEdit && { icon: 'create-outline', label: 'Edit document', onPress: openForm },
          ]}
        >
          <HeaderTabs options={TABS} value={tab} onChange={setTab} />
        </ScreenHeader>
      }
      footer={<DocumentActions document={document} fileUri={file.uri} canDelete={canEdit} />}
    >
      {tab === 'preview' ? (
        <DocumentPreview document={document} file={file} />
      ) : (
        <ScreenScrollView onRefresh={onRefresh}>
          <DocumentFacts document={document} />
          <DocumentUsages documentId={document.id} />
        </ScreenScrollView>
      )}
    </ScreenLayout>
  );
}

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { documentId } = route.params;
  const state = getQueryState(useGetDocumentQuery({ id: documentId }));
  if (state.data) {
    return <DocumentViewer key={documentId} document={state.data} onRefresh={state.refresh} />;
  }
  return state.failure?.status === 404 ? (
    <DocumentNotFound documentId={documentId} />
  ) : (
    <MissingRecordScreen title="Document" state={state} />
  );
}
