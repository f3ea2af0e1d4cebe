import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FileThumbnail } from '../../../components/files/FileThumbnail';
import { ImageViewerModal } from '../../../components/files/ImageViewerModal';
import { Touchable } from '../../../components/ui/Touchable';
import type { FileSource } from '../../../state/files/useLocalFile';

const PHOTO_HEIGHT = 180;

/** A photo answer, which opens at full size. */
export function PhotoButton({
  label,
  source,
}: {
  label: string;
  source: FileSource;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`View photo: ${label}`} onPress={() => setIsOpen(true)}>
        <FileThumbnail source={source} size={PHOTO_HEIGHT} style={styles.photo} />
      </Touchable>
      {isOpen && (
        <ImageViewerModal title={label} source={source} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%' },
});
