import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../components/modals/ActionSheet';
import type { ExportDefinition } from '../../exports/exportDefinitions';
import { ExportSheet } from '../../exports/ExportSheet';

export interface MenuProps {
  isOpen: boolean;
  onClose(): void;
}

interface ExportMenuProps extends MenuProps {
  title: string;
  subtitle?: string;
  firstAction?: SheetAction | false;
  exportActions: (Omit<SheetAction, 'onPress'> & { definition: ExportDefinition })[];
}

/** A menu whose rows open an `ExportSheet`. It stays mounted, because that sheet outlives the menu. */
export function ExportMenu({
  isOpen,
  firstAction,
  exportActions,
  ...sheetProps
}: ExportMenuProps): ReactElement | undefined {
  const [openDefinition, setOpenDefinition] = useState<ExportDefinition>();
  if (!isOpen) {
    return (
      openDefinition && (
        <ExportSheet definition={openDefinition} onClose={() => setOpenDefinition(undefined)} />
      )
    );
  }
  const actions = exportActions.map(({ definition, ...action }) => ({
    ...action,
    onPress: () => setOpenDefinition(definition),
  }));
  return <ActionSheet {...sheetProps} actions={[firstAction, ...actions]} />;
}
