import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createStyles,
  fonts,
  MAX_HEADER_FONT_SCALE,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
  /** Shown at the end while the field is empty. */
  accessory?: ReactNode;
  /** Use `inset` on a sheet or card. */
  background?: 'surface' | 'inset';
}

export function SearchField({
  accessory,
  background = 'surface',
  ...props
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, mode } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors[background] }]}>
      <Icon name="search-outline" color="textTertiary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={mode}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        maxLength={200}
        placeholderTextColor={background === 'inset' ? colors.textSecondary : colors.textTertiary}
        style={styles.input}
        {...props}
      />
      {props.value === '' ? (
        accessory
      ) : (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textTertiary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
