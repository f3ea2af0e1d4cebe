import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export const IconDisc = memo(({ icon, tone, size = 44 }: IconDiscProps): ReactElement => {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
