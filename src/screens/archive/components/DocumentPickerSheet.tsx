import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectionNotice } from '../../../components/feedback/ConnectionNotice';
import { NO_MATCHES } from '../../../components/feedback/StatusView';
import { useAction } from '../../../components/feedback/useAction';
import { Column } from '../../../components/layout/Stacks';
import { CardList } from '../../../components/lists/CardList';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { SearchField } from '../../../components/ui/SearchField';
import {
  useAttachDocumentMutation,
  type AttachmentTarget,
} from '../../../state/api/generated/endpoints';
import { GUTTER } from '../../../theme';
import { useDocumentSearch } from '../hooks/useDocumentSearch';
import { DocumentRow } from './DocumentRow';

const EMPTY_ARCHIVE = {
  icon: 'folder-open-outline',
  title: 'The archive is empty',
  message: 'Scan a document or choose a file instead.',
} as const;

/** Attaches a document that is already in the archive to `target`. */
export function DocumentPickerSheet({
  target,
  onClose,
}: {
  target: AttachmentTarget;
  onClose(): void;
}): ReactElement {
  const sheet = useSheet(onClose);
  const [searchText, setSearchText] = useState('');
  const { items, search, ...state } = useDocumentSearch(searchText);
  const [attachDocument] = useAttachDocumentMutation();
  const attach = useAction('Couldn’t attach the document.', async (documentId: string) => {
    await attachDocument({ ...target, documentId }).unwrap();
    sheet.close();
  });
  return (
    <Sheet controller={sheet} title="Choose from the archive" layout="list">
      <Column style={styles.header}>
        <SearchField
          placeholder="Search title, tag or text"
          background="inset"
          value={searchText}
          onChangeText={setSearchText}
        />
        <ConnectionNotice subject="Attaching from the archive" />
      </Column>
      <CardList
        state={state}
        items={items}
        getKey={document => document.id}
        renderRow={document => (
          <DocumentRow document={document} onPress={() => attach.run(document.id)} />
        )}
        scrollResetKey={search}
        empty={search ? NO_MATCHES : EMPTY_ARCHIVE}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
});
