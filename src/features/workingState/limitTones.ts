import type { LimitLevel } from '@kilopost/domain';
import type { Tone } from '../../shared/theme';

export const LIMIT_TONES: Record<LimitLevel, Tone> = {
  normal: 'accent',
  near: 'warning',
  reached: 'danger',
};
