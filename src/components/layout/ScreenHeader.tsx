import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, GUTTER, MIN_TARGET_SIZE, radii, spacing, useIsLargeText } from '../../theme';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { FontScaleLimit, Text } from '../ui/Text';
import { BrandBackground } from './BrandBackground';

const MAX_BADGE_COUNT = 99;

export interface HeaderAction extends Pick<IconButtonProps, 'icon' | 'label' | 'onPress'> {
  badgeCount?: number;
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `tab` has a large title, `stack` a back button, and `form` a close button. */
  variant?: 'tab' | 'stack' | 'form';
  actions?: (HeaderAction | false | undefined)[];
  /** Shown below the title: a search field, tabs or a figure. */
  children?: ReactNode;
}

function HeaderButton({
  badgeCount = 0,
  hasBackground,
  ...action
}: HeaderAction & { hasBackground: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <IconButton
        {...action}
        color="onHeader"
        background={hasBackground ? 'headerButton' : undefined}
      />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="caption" color="headerStart" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'stack',
  actions = [],
  children,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const isTab = variant === 'tab';
  const visibleActions = actions.filter(action => !!action);
  // Equal sides keep a stack title in the centre.
  const sideStyle = !isTab && { width: Math.max(1, visibleActions.length) * MIN_TARGET_SIZE };
  const align = isTab ? 'left' : 'center';
  const subtitleLineCount = useIsLargeText() ? 2 : 1;

  return (
    <BrandBackground style={[styles.header, { paddingTop }]}>
      <FontScaleLimit>
        <View style={[styles.bar, !isTab && styles.stackBar]}>
          {!isTab && (
            <View style={sideStyle}>
              <IconButton
                icon={variant === 'form' ? 'close' : 'chevron-back'}
                label={variant === 'form' ? 'Close' : 'Back'}
                color="onHeader"
                onPress={navigation.goBack}
              />
            </View>
          )}
          <View style={styles.titles}>
            <Text
              align={align}
              role="heading"
              variant={isTab ? 'tabTitle' : 'title'}
              color="onHeader"
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text
                align={align}
                variant="detail"
                weight="medium"
                color="onHeaderSecondary"
                numberOfLines={subtitleLineCount}
              >
                {subtitle}
              </Text>
            )}
          </View>
          <View style={[styles.actions, isTab ? styles.tabActions : sideStyle]}>
            {visibleActions.map(action => (
              <HeaderButton key={action.icon} {...action} hasBackground={isTab} />
            ))}
          </View>
        </View>
        {children}
      </FontScaleLimit>
    </BrandBackground>
  );
}

const useStyles = createStyles(colors => ({
  header: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 50 },
  stackBar: { marginHorizontal: -spacing.sm, minHeight: MIN_TARGET_SIZE },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  tabActions: { gap: spacing.sm },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.onHeader,
    pointerEvents: 'none',
  },
}));
