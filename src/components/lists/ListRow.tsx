import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createStyles, spacing, type ColorName } from '../../theme';
import { Text } from '../ui/Text';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  isStruckThrough?: boolean;
  /** Text, or nested `Text` elements. */
  detail?: ReactNode;
  leading?: ReactNode;
  /** Stacked and aligned to the end: a figure, a badge or an icon. */
  trailing?: ReactNode;
  /** Controls with their own press, placed outside the row's pressable area. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Shown below the detail. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  isStruckThrough,
  detail,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const style = [
    styles.row,
    !!leadingControl && styles.afterControl,
    !!trailingControl && styles.beforeControl,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text
          variant="rowTitle"
          color={titleColor}
          isStruckThrough={isStruckThrough}
          numberOfLines={2}
        >
          {title}
        </Text>
        {!!detail && (
          <Text variant="detail" color="textTertiary" numberOfLines={onPress ? 2 : undefined}>
            {detail}
          </Text>
        )}
        {children}
      </View>
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </>
  );

  return (
    <View style={styles.container}>
      {!!leadingControl && <View style={styles.control}>{leadingControl}</View>}
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [style, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {!!trailingControl && <View style={styles.control}>{trailingControl}</View>}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: 0 },
  pressed: { backgroundColor: colors.inset },
  text: { flex: 1, gap: 1 },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '52%' },
  control: { paddingHorizontal: spacing.sm },
}));
