import { spawnBackend, type SpawnedBackend } from '../support/spawnBackend';
import type { TcpProxy } from '../support/startTcpProxy';

/** A backend process behind `proxy`, so that its address survives a kill. */
export class BackendProcess {
  private backend: SpawnedBackend | undefined;

  constructor(
    private readonly environment: Record<string, string>,
    private readonly proxy: TcpProxy,
  ) {}

  async startProcess() {
    this.backend = await spawnBackend(this.environment);
    this.proxy.setTarget(this.backend.url);
  }

  async killProcess() {
    this.proxy.setTarget(undefined);
    await this.backend?.stopProcess('SIGKILL');
  }
}
