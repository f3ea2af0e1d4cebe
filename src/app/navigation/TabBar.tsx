import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { createStyles, radii, shadows, spacing } from '../../theme';
import type { TabRoutes } from '../../types/navigation';

const TAB_ICONS = {
  Home: 'home',
  Stock: 'cube',
  Tasks: 'checkbox',
  Finance: 'wallet',
  Forms: 'clipboard',
  More: 'ellipsis-horizontal-circle',
} as const satisfies Record<keyof TabRoutes, IconName>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.background}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[route.name as keyof TabRoutes];
          const color = isSelected ? 'primary' : 'textTertiary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
              </View>
              <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.25}>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  background: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pill: {
    width: 48,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
}));
