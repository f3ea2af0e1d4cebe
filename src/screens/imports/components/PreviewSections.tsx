import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/layout/Stacks';
import type { ImportFlow, ImportPreview, PreviewProps } from '../hooks/useImport';
import type { ImportKind } from '../importKinds';
import { ColumnSection } from './ColumnSection';
import { EncodingNotice } from './EncodingNotice';
import { FaultSection } from './FaultSection';
import { FileCard } from './FileCard';
import { FirstRowsSection } from './FirstRowsSection';
import { NumberQuestion } from './NumberQuestion';
import { SheetNotice } from './SheetNotice';
import { StockCountCard } from './StockCountCard';

interface PreviewSectionsProps {
  kind: ImportKind;
  flow: ImportFlow;
  preview: ImportPreview;
}

export function PreviewSections({ kind, flow, preview }: PreviewSectionsProps): ReactElement {
  const props: PreviewProps = {
    preview,
    onChange: changes => flow.changeOptions.run(preview, changes),
  };
  const { report } = preview;
  const hasRows = report.rows.length + report.faultyCount > 0;
  return (
    <Column gap="lg" aria-busy={flow.isBusy} style={flow.isBusy && styles.busy}>
      <FileCard preview={preview} onReplace={flow.chooseFile.run} />
      {report.sheetNames.length > 1 && <SheetNotice {...props} />}
      <EncodingNotice {...props} />
      <NumberQuestion {...props} />
      {report.faults.some(({ cause }) => cause !== 'ambiguous_number') && (
        <FaultSection report={report} />
      )}
      {kind.canCountStock && hasRows && <StockCountCard {...props} />}
      {report.rows.length > 0 && <FirstRowsSection rows={report.rows} note={kind.matchingNote} />}
      <ColumnSection {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({ busy: { opacity: 0.6, pointerEvents: 'none' } });
