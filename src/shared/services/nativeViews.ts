import type { Position } from '@kilopost/domain';
import type { ReactElement } from 'react';

export interface MapMarker extends Position {
  id: string;
  element: ReactElement;
}

export interface MapViewProps {
  /** At least one. The camera fits them all. */
  markers: MapMarker[];
  onLoadError: () => void;
}

/** Shown while mounted. It calls exactly one of the callbacks. */
export interface DateTimePickerProps {
  title: string;
  /** ISO time. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
