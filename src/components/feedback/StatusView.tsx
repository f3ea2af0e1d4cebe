import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useIsLargeText, useTheme, type Tone } from '../../theme';
import { Button, type ButtonProps } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';

export interface StatusViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Further choices below the action. */
  children?: ReactNode;
}

/** The status of a search that found nothing. */
export const NO_MATCHES: StatusViewProps = {
  icon: 'search-outline',
  tone: 'neutral',
  title: 'No matches',
  message: 'Check the spelling, or try fewer words.',
};

/** Fills a screen that has no content: it is empty, has failed or is not allowed. */
export function StatusView({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  children,
}: StatusViewProps): ReactElement {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText && styles.compact]}>
      <View style={styles.illustration}>
        <View style={[styles.halo, { backgroundColor }]} />
        <IconDisc icon={icon} tone={tone} size={isLargeText ? 52 : 100} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text
        variant="rowTitle"
        weight="regular"
        color="textSecondary"
        align="center"
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: 56,
    paddingBottom: spacing.lg,
  },
  compact: { paddingTop: 0 },
  illustration: { padding: spacing.lg, marginBottom: spacing.sm },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.45 },
  message: { marginBottom: spacing.lg },
});
