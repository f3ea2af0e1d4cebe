import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FileThumbnail } from '../../../components/files/FileThumbnail';
import { Row } from '../../../components/layout/Stacks';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { Badge } from '../../../components/ui/Badge';
import {
  useCreateDocumentMutation,
  type ArchiveDocument,
} from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { spacing, useIsLargeText } from '../../../theme';
import { formatShortTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { describeFile, getExpiryBadge } from '../documentLabels';

interface DocumentRowProps extends Pick<ListRowProps, 'trailingControl'> {
  document: ArchiveDocument;
  /** Replaces opening the document. */
  onPress?(): void;
}

export function DocumentRow({
  document,
  trailingControl,
  onPress,
}: DocumentRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { company, today } = useCurrentMember();
  const [, { isSuccess: isJustUploaded }] = useCreateDocumentMutation({
    fixedCacheKey: document.id,
  });
  const expiryBadge = getExpiryBadge(document.expiryDate, today);
  const tag = document.tags[0];
  const trailingBadge = isJustUploaded ? (
    <Badge label="Done" tone="primary" icon="checkmark" />
  ) : (
    tag && <Badge label={tag} />
  );
  return (
    <ListRow
      title={document.title}
      detail={joinDetails(
        describeFile(document),
        formatShortTimestamp(document.at, company.timeZone),
      )}
      leading={<FileThumbnail source={document} />}
      trailing={
        !trailingControl &&
        trailingBadge && (
          <Row style={isLargeText ? styles.wideTrailing : styles.trailing}>{trailingBadge}</Row>
        )
      }
      trailingControl={trailingControl}
      onPress={onPress ?? (() => navigation.navigate('Document', { documentId: document.id }))}
    >
      {(document.restricted || expiryBadge) && (
        <Row gap="xs" style={styles.badges}>
          {document.restricted && <Badge label="Restricted" tone="secondary" icon="lock-closed" />}
          {expiryBadge && <Badge {...expiryBadge} />}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: 84 },
  wideTrailing: { maxWidth: '100%' },
  badges: { flexWrap: 'wrap', marginTop: spacing.xs },
});
