import { FlashList } from '@shopify/flash-list';
import truncate from 'lodash/truncate';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { IconDisc } from '../../../components/ui/IconDisc';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Text } from '../../../components/ui/Text';
import type { ImportFault } from '../../../state/api/generated/endpoints';
import { formatCount, joinDetails } from '../../../utils/text';
import type { ImportReport } from '../importKinds';
import { describeFault, FIELD_LABELS } from '../importLabels';

const INLINE_FAULT_COUNT = 4;
const INSTRUCTION = 'Nothing is imported until these are fixed.';

function FaultRow({ fault }: { fault: ImportFault }): ReactElement {
  const { rowNumber, field, value } = fault;
  return (
    <ListRow
      title={joinDetails(
        `Row ${rowNumber}`,
        field && FIELD_LABELS[field],
        value && `“${truncate(value)}”`,
      )}
      detail={describeFault(fault)}
      leading={<IconDisc icon="alert" tone="error" size={36} />}
    />
  );
}

interface FaultSheetProps {
  title: string;
  faults: ImportFault[];
  onClose(): void;
}

function FaultSheet({ title, faults, onClose }: FaultSheetProps): ReactElement {
  return (
    <Sheet controller={useSheet(onClose)} title={title} subtitle={INSTRUCTION} layout="list">
      <FlashList data={faults} renderItem={({ item }) => <FaultRow fault={item} />} />
    </Sheet>
  );
}

export function FaultSection({
  report: { faults, faultyCount },
}: {
  report: ImportReport;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title = `${formatCount(faultyCount, 'row')} to fix`;
  return (
    <>
      <SectionTitle
        title={title}
        action={
          faults.length > INLINE_FAULT_COUNT
            ? { label: 'See all', onPress: () => setIsOpen(true) }
            : undefined
        }
      />
      <RowGroup>
        {faults.slice(0, INLINE_FAULT_COUNT).map(fault => (
          <FaultRow key={`${fault.rowNumber}-${fault.field}`} fault={fault} />
        ))}
      </RowGroup>
      <Text variant="detail" color="textTertiary">
        {INSTRUCTION}
      </Text>
      {isOpen && <FaultSheet title={title} faults={faults} onClose={() => setIsOpen(false)} />}
    </>
  );
}
