import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Column, Row } from '../layout/Stacks';
import { Text } from '../ui/Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A labelled switch. Forms use it through `SwitchField`. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row>
      <Column gap="xs" isFlexible>
        <Text variant="rowTitle">{label}</Text>
        {hint !== undefined && (
          <Text variant="detail" color="textTertiary">
            {hint}
          </Text>
        )}
      </Column>
      <Switch
        // Unlike `View`, `Switch` does not convert `aria-label` to this prop.
        accessibilityLabel={label}
        hitSlop={spacing.md}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.onHeader}
        trackColor={{ true: colors.headerEnd, false: colors.textTertiary }}
      />
    </Row>
  );
}
