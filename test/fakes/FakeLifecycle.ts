import type { Lifecycle } from '../../src/shared/services/device';
import { createEmitter } from '../../src/shared/utils/emitter';

export class FakeLifecycle implements Lifecycle {
  private readonly changes = createEmitter<boolean>();
  private isActive = true;
  readonly onChange = this.changes.subscribe;

  isInForeground = () => this.isActive;

  setInForeground(isActive: boolean) {
    this.isActive = isActive;
    this.changes.emit(isActive);
  }
}
