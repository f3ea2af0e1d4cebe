import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { FileThumbnail } from '../../../components/files/FileThumbnail';
import { ImageViewerModal } from '../../../components/files/ImageViewerModal';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Icon } from '../../../components/ui/Icon';
import type { LocalFile } from '../../../services/files';
import { isImageType } from '../../../state/files/fileTypes';
import type { StoredFile } from '../../../state/files/useFileIntake';
import { describeFile } from '../documentLabels';

/** Shows what a form is about to upload: one file, or the pages of a scan. */
export function UploadPreview({
  title,
  files,
}: {
  title: string;
  files: (LocalFile | StoredFile)[];
}): ReactElement | null {
  const [isViewing, setIsViewing] = useState(false);
  const [firstFile] = files;
  if (!firstFile) {
    return null;
  }
  const mimeType = files.length > 1 ? 'application/pdf' : firstFile.mimeType;
  const isImage = isImageType(mimeType);
  return (
    <>
      <RowGroup>
        <ListRow
          title={title}
          detail={describeFile({ mimeType, sizeBytes: sumBy(files, file => file.sizeBytes) })}
          leading={<FileThumbnail source={firstFile} size={52} />}
          accessory={isImage && <Icon name="expand-outline" color="textTertiary" />}
          onPress={isImage ? () => setIsViewing(true) : undefined}
        />
      </RowGroup>
      {isViewing && (
        <ImageViewerModal title={title} source={firstFile} onClose={() => setIsViewing(false)} />
      )}
    </>
  );
}
