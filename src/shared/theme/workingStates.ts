import type { WorkingState } from '@kilopost/domain';
import type { IconName } from '../types/icons';
import type { Tone } from './palettes';

export const STATE_ICONS: Record<WorkingState, IconName> = {
  driving: 'steering',
  other_work: 'hammer-wrench',
  availability: 'timer-sand',
  rest: 'bed',
};

export const STATE_TONES: Record<WorkingState, Tone> = {
  driving: 'accent',
  other_work: 'otherWork',
  availability: 'warning',
  rest: 'success',
};
