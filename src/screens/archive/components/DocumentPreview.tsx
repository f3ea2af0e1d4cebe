import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CenteredStatus } from '../../../components/files/CenteredStatus';
import { DownloadPlaceholder } from '../../../components/files/DownloadPlaceholder';
import { ZoomableImage } from '../../../components/files/ZoomableImage';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../services/services';
import type { ArchiveDocument } from '../../../state/api/generated/endpoints';
import { isImageType } from '../../../state/files/fileTypes';
import type { LocalFileState } from '../../../state/files/useLocalFile';
import { createStyles, radii, spacing } from '../../../theme';

function PdfPages({ uri }: { uri: string }): ReactElement {
  const styles = useStyles();
  const { PdfView } = useServices().views;
  const [position, setPosition] = useState({ pageNumber: 1, pageCount: 1 });
  const [hasFailed, setHasFailed] = useState(false);
  const handlePageChange = useCallback(
    (pageNumber: number, pageCount: number) => setPosition({ pageNumber, pageCount }),
    [],
  );
  const handleError = useCallback(() => setHasFailed(true), []);

  if (hasFailed) {
    return (
      <CenteredStatus
        icon="document-lock-outline"
        tone="warning"
        title="Can’t show this PDF"
        message="It may be damaged or need a password. Send a copy to open it in another app."
      />
    );
  }
  return (
    <>
      <PdfView
        uri={uri}
        style={styles.pages}
        onPageChange={handlePageChange}
        onError={handleError}
      />
      {position.pageCount > 1 && (
        <View style={styles.position}>
          <Text
            variant="badge"
            color="onToast"
            isTabular
          >{`Page ${position.pageNumber} of ${position.pageCount}`}</Text>
        </View>
      )}
    </>
  );
}

export function DocumentPreview({
  document,
  file,
}: {
  document: ArchiveDocument;
  file: LocalFileState;
}): ReactElement {
  if (!file.uri) {
    return <DownloadPlaceholder file={file} />;
  }
  return isImageType(document.mimeType) ? (
    <ZoomableImage uri={file.uri} label={document.title} />
  ) : (
    <PdfPages uri={file.uri} />
  );
}

const useStyles = createStyles(colors => ({
  pages: { flex: 1, backgroundColor: colors.border },
  position: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.toast,
    pointerEvents: 'none',
  },
}));
