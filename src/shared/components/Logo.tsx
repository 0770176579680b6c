import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { FIXED_COLORS, NIGHT_COLORS } from '../theme';

/** The shapes of assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={NIGHT_COLORS.accent} />
      <Rect
        x={21}
        y={20}
        width={19}
        height={56}
        rx={3}
        fill={NIGHT_COLORS.background}
      />
      <Path
        d="M30.5 26v44"
        stroke={FIXED_COLORS.paper}
        strokeWidth={3}
        strokeDasharray="10 7"
      />
      <Path
        d="M62 20h17L60 48l19 28H62L43 48z"
        fill={NIGHT_COLORS.background}
      />
    </Svg>
  );
}
