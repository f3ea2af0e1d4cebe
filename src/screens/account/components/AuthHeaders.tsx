import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { Logo } from '../../../components/ui/Logo';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme';

const MIN_TALL_WINDOW_HEIGHT = 720;

export function WelcomeHeader(): ReactElement {
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <View style={[styles.header, isTall && styles.tallHeader]}>
      <Logo size={isTall ? 64 : 48} />
      <Text role="heading" variant="hero" color="onHeader" style={isTall && styles.tallTitle}>
        Firmhand
      </Text>
      <Text color="onHeaderSecondary" style={styles.subtitle}>
        Stock, tasks, money and paperwork for your whole team.
      </Text>
    </View>
  );
}

export function StepHeader({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.backButton}>
        <IconButton icon="chevron-back" label="Back" color="onHeader" onPress={navigation.goBack} />
      </View>
      <Text role="heading" variant="tabTitle" color="onHeader">
        {title}
      </Text>
      <Text color="onHeaderSecondary" style={styles.subtitle}>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, padding: spacing.xxl, paddingTop: spacing.sm },
  tallHeader: { paddingTop: 56, paddingBottom: spacing.xxxl },
  tallTitle: { marginTop: spacing.md },
  // Keeps the text off the gradient's light corner.
  subtitle: { maxWidth: 290 },
  backButton: { marginLeft: -spacing.lg },
});
