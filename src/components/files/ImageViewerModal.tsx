import type { ReactElement } from 'react';
import { useLocalFile, type FileSource } from '../../state/files/useLocalFile';
import { DownloadPlaceholder } from './DownloadPlaceholder';
import { FullScreenModal } from './FullScreenModal';
import { ZoomableImage } from './ZoomableImage';

interface ImageViewerModalProps {
  title: string;
  source: FileSource;
  onClose(): void;
}

export function ImageViewerModal({ title, source, onClose }: ImageViewerModalProps): ReactElement {
  const file = useLocalFile(source);
  return (
    <FullScreenModal title={title} onClose={onClose}>
      {file.uri ? (
        <ZoomableImage uri={file.uri} label={title} />
      ) : (
        <DownloadPlaceholder file={file} />
      )}
    </FullScreenModal>
  );
}
