/** Below the 115,200 baud between a printer's Bluetooth module and its small receive buffer. */
const BYTES_PER_MS = 5;

/** Paces a write that the printer does not acknowledge. */
export function waitForTransfer(byteCount: number): Promise<void> {
  return new Promise(resolve =>
    setTimeout(resolve, Math.ceil(byteCount / BYTES_PER_MS)),
  );
}
