import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/layout/Stacks';
import type { IconName } from '../../../components/ui/Icon';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { spacing, type Tone } from '../../../theme';

interface FormIntroProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function FormIntro({ icon, tone, title, message }: FormIntroProps): ReactElement {
  return (
    <Column gap="sm" style={styles.intro}>
      <Column align="center">
        <IconDisc icon={icon} tone={tone} size={52} />
      </Column>
      <Text variant="section" align="center">
        {title}
      </Text>
      <Text variant="label" weight="regular" color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
