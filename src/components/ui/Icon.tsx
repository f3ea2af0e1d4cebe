import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo, type ReactElement } from 'react';
import { useTheme, type ColorName } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the label. */
export const Icon = memo(
  ({ name, size = 20, color = 'textSecondary' }: IconProps): ReactElement => {
    const { colors } = useTheme();
    return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
  },
);
