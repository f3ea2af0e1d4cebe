import { useState, type ReactElement } from 'react';
import { MenuRow, type MenuRowProps } from '../../../components/lists/MenuRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SearchSheet } from '../../../components/modals/SearchSheet';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import type { ImportColumn } from '../../../state/api/generated/endpoints';
import type { Option } from '../../../types/options';
import { joinDetails } from '../../../utils/text';
import type { PreviewProps } from '../hooks/useImport';
import { FIELD_LABELS, formatColumnLetters } from '../importLabels';

function describeColumn(
  { index, isUnresolved }: ImportColumn,
  options: Option<number | null>[],
): Omit<MenuRowProps, 'title' | 'onPress'> {
  if (isUnresolved) {
    return { icon: 'help', tone: 'warning', badge: { label: 'Choose', tone: 'warning' } };
  }
  const value = options.find(option => option.value === index)?.label;
  return index === null ? { icon: 'remove', tone: 'neutral', value } : { icon: 'checkmark', value };
}

export function ColumnSection({ preview, onChange }: PreviewProps): ReactElement {
  const [openColumn, setOpenColumn] = useState<ImportColumn | null>(null);
  const { headers, headerRowNumber, columns } = preview.report;
  const options = [
    { value: null, label: 'Not imported' },
    ...headers.map(({ title, sample }, index) => ({
      value: index,
      label: title || 'No header',
      detail: joinDetails(`Column ${formatColumnLetters(index)}`, sample),
    })),
  ];
  return (
    <>
      <SectionTitle title="Columns" note={`Headers in row ${headerRowNumber}`} />
      <RowGroup>
        {columns.map(column => (
          <MenuRow
            key={column.field}
            {...describeColumn(column, options)}
            title={FIELD_LABELS[column.field]}
            onPress={() => setOpenColumn(column)}
          />
        ))}
      </RowGroup>
      {openColumn && (
        <SearchSheet
          title={`Column for “${FIELD_LABELS[openColumn.field]}”`}
          options={options}
          value={openColumn.index}
          onChange={index =>
            onChange({ columns: { ...preview.options.columns, [openColumn.field]: index } })
          }
          onClose={() => setOpenColumn(null)}
        />
      )}
    </>
  );
}
