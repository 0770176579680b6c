import { SECOND_MS } from '@kilopost/domain';
import type { Barcode } from '../../shared/services/camera';

const MIN_ABSENCE_MS = 2 * SECOND_MS;

/** The scanner reports a code in every frame. This hides a handled one until it has left the picture. */
export class HandledCodeFilter {
  private readonly lastSeenMsByValue = new Map<string, number>();

  markHandled({ value }: Barcode, nowMs: number): void {
    this.lastSeenMsByValue.set(value, nowMs);
  }

  /** Returns the new codes of a frame, and notes that the handled ones are still in view. */
  filterFrame(barcodes: Barcode[], nowMs: number): Barcode[] {
    const newBarcodes = [];
    for (const barcode of barcodes) {
      const lastSeenMs = this.lastSeenMsByValue.get(barcode.value);
      if (lastSeenMs !== undefined && nowMs - lastSeenMs < MIN_ABSENCE_MS) {
        this.markHandled(barcode, nowMs);
      } else {
        newBarcodes.push(barcode);
      }
    }
    return newBarcodes;
  }
}
