import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import type { FormFieldType } from '../../../../state/api/generated/endpoints';
import { createStyles, radii, shadows, spacing } from '../../../../theme';
import { FIELD_TYPE_LABELS } from '../../formLabels';

const FIELD_TYPES = Object.keys(FIELD_TYPE_LABELS) as FormFieldType[];

export function FieldTypeGrid({ onSelect }: { onSelect(type: FormFieldType): void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {FIELD_TYPES.map(type => {
        const { label, icon, tone } = FIELD_TYPE_LABELS[type];
        return (
          <Touchable
            key={type}
            aria-label={`Add ${label.toLowerCase()} field`}
            onPress={() => onSelect(type)}
            style={styles.tile}
          >
            <Icon name={icon} color={tone} size={22} />
            <Text variant="detail" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
