import type { ReactElement } from 'react';
import { ListRow } from '../lists/ListRow';
import type { MenuRowProps } from '../lists/MenuRow';
import { Icon } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

export interface SheetAction extends Omit<MenuRowProps, 'value' | 'badge'> {
  isSelected?: boolean;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: (SheetAction | false | undefined)[];
  onClose(): void;
}

/** A menu. The chosen action runs after the sheet has closed. */
export function ActionSheet({ actions, onClose, ...props }: ActionSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  return (
    <Sheet controller={sheet} layout="rows" {...props}>
      {actions
        .filter(action => !!action)
        .map(({ title, detail, icon, tone = 'primary', isSelected, onPress }) => (
          <ListRow
            key={title}
            title={title}
            detail={detail}
            titleColor={tone === 'error' ? 'error' : undefined}
            leading={<IconDisc icon={icon} tone={tone} size={36} />}
            accessory={isSelected && <Icon name="checkmark" color="primary" />}
            onPress={() => sheet.close(onPress)}
          />
        ))}
    </Sheet>
  );
}
