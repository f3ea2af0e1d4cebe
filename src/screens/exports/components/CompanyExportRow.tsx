import { useState, type ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { defineCompanyExport } from '../exportDefinitions';
import { ExportSheet } from '../ExportSheet';

export function CompanyExportRow(): ReactElement {
  const { company } = useCurrentMember();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <MenuRow
        title="Export company"
        detail="Every record and file, as one ZIP"
        icon="share-outline"
        onPress={() => setIsExporting(true)}
      />
      {isExporting && (
        <ExportSheet
          definition={defineCompanyExport(company)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </>
  );
}
