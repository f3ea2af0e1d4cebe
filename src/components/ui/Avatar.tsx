import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

const TONES: Tone[] = ['secondary', 'info', 'warning', 'primary'];

function getInitials(name: string): string {
  const words = name.split(/[\s&+–-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** The initials of a person or company, in a tone that follows from the name. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  const tone = TONES[(name.charCodeAt(0) - 1) % TONES.length] ?? 'neutral';
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text
        weight="semibold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
