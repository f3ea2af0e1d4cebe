import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { Notice } from '../../../components/ui/Notice';
import type { PreviewProps } from '../hooks/useImport';
import { ENCODING_LABELS } from '../importLabels';

/** Asks for the encoding of a file that is not UTF-8, and shows a sample in the chosen one. */
export function EncodingNotice({
  preview: { report },
  onChange,
}: PreviewProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const sample = report.encodingSamples.find(({ encoding }) => encoding === report.encoding);
  if (!sample) {
    return null;
  }
  return (
    <>
      <Notice
        icon="language-outline"
        message={
          sample.encoding === 'utf-8'
            ? 'Some letters can’t be read yet. Pick the spelling that looks right.'
            : `Letters are read as ${ENCODING_LABELS[sample.encoding]}. Does “${sample.text}” look right?`
        }
        action={{ label: 'Fix letters', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <ActionSheet
          title="Which one looks right?"
          subtitle="This file doesn’t say which alphabet it uses."
          actions={report.encodingSamples.map(({ encoding, text }) => ({
            title: ENCODING_LABELS[encoding],
            detail: text,
            icon: 'language-outline',
            isSelected: encoding === report.encoding,
            onPress: () => onChange({ encoding }),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
