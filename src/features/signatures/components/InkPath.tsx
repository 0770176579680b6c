import { buildSmoothPath, type Polyline } from '@kilopost/domain';
import { useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { FIXED_COLORS } from '../../../shared/theme';

export function InkPath({
  strokes,
  strokeWidth,
}: {
  strokes: Polyline[];
  strokeWidth: number;
}): ReactElement | null {
  const pathData = useMemo(() => buildSmoothPath(strokes), [strokes]);
  if (!pathData) {
    return null;
  }
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={FIXED_COLORS.ink}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
