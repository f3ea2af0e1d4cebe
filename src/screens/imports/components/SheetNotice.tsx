import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { Notice } from '../../../components/ui/Notice';
import type { PreviewProps } from '../hooks/useImport';

export function SheetNotice({ preview, onChange }: PreviewProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { sheetNames, sheetIndex } = preview.report;
  return (
    <>
      <Notice
        icon="layers-outline"
        message={`Only the sheet “${sheetNames[sheetIndex]}” is imported.`}
        action={{ label: 'Switch', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <ActionSheet
          title="Sheet to import"
          actions={sheetNames.map((title, index) => ({
            title,
            icon: 'grid-outline',
            isSelected: index === sheetIndex,
            onPress: () => onChange({ sheetIndex: index, columns: {}, decimalMark: undefined }),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
