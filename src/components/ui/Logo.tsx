import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

export function Logo({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill="#FFFFFF" />
      <Rect x={16} y={15} width={32} height={9} rx={4.5} fill="#14532D" />
      <Rect x={16} y={28} width={22} height={9} rx={4.5} fill="#15803D" />
      <Rect x={16} y={41} width={10} height={9} rx={4.5} fill="#22C55E" />
    </Svg>
  );
}
