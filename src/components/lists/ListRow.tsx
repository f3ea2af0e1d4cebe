import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createStyles, spacing, useIsLargeText, type ColorName } from '../../theme';
import { Text } from '../ui/Text';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  isStruckThrough?: boolean;
  /** Text, or nested `Text` elements. */
  detail?: ReactNode;
  leading?: ReactNode;
  /** Figures or badges, stacked at the end. With large text they move below the detail. */
  trailing?: ReactNode;
  /** An icon that stays at the end at every text size. */
  accessory?: ReactNode;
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
  accessory,
  leadingControl,
  trailingControl,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 4 : 2;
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
          numberOfLines={maxLineCount}
        >
          {title}
        </Text>
        {!!detail && (
          <Text
            variant="detail"
            color="textTertiary"
            numberOfLines={onPress ? maxLineCount : undefined}
          >
            {detail}
          </Text>
        )}
        {children}
        {!!trailing && isLargeText && <View style={styles.trailingBelow}>{trailing}</View>}
      </View>
      {!!trailing && !isLargeText && <View style={styles.trailing}>{trailing}</View>}
      {accessory}
    </>
  );

  const row = onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View style={style}>{content}</View>
  );

  if (!leadingControl && !trailingControl) {
    return row;
  }
  return (
    <View style={styles.container}>
      {!!leadingControl && <View style={styles.control}>{leadingControl}</View>}
      {row}
      {!!trailingControl && <View style={styles.control}>{trailingControl}</View>}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  afterControl: { flex: 1, paddingLeft: 0 },
  beforeControl: { flex: 1, paddingRight: 0 },
  pressed: { backgroundColor: colors.inset },
  text: { flex: 1, gap: 1 },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '52%' },
  trailingBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  control: { paddingHorizontal: spacing.sm },
}));
