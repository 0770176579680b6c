import type { Unit } from '@kilopost/domain';
import type { IconName } from '../../shared/types/icons';

export const UNIT_ICONS: Record<Unit['kind'], IconName> = {
  trailer: 'truck-trailer',
  container: 'train-car-container',
};
