import { printBlockSchema, SECOND_MS, type PrintBlock } from '@kilopost/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../shared/utils/emitter';
import { runWithTimeout } from '../../shared/utils/runWithTimeout';
import { SignedOutError } from '../../sync/api/errors';
import type { SyncEngine } from '../../sync/SyncEngine';
import { encodeEscPos } from './encodeEscPos';
import type { PrinterConnection } from './PrinterConnection';

const KEY_PREFIX = 'printJob:';
const CHUNK_BYTE_COUNT = 512;
const CHUNK_TIMEOUT_MS = 8 * SECOND_MS;

const printDocumentSchema = z.object({
  /** Names the subject, such as one stop's handover. A new job replaces a kept one with the same key. */
  key: z.string(),
  template: z.enum(['handover', 'temperatureLog']),
  /** The stop's name or the unit's number. */
  subject: z.string(),
  blocks: z.array(printBlockSchema),
});
export type PrintDocument = z.infer<typeof printDocumentSchema>;

const printJobSchema = printDocumentSchema.extend({
  driverId: z.string(),
  createdAt: z.string(),
  /** Why the job is kept. `interrupted` means that part of it may be on paper. */
  failure: z.enum(['unavailable', 'interrupted']),
});
export type PrintJob = z.infer<typeof printJobSchema>;

export type PrintResult = 'printed' | PrintJob['failure'];

interface PrintJobsState {
  /** Includes the job being printed, and those of signed-out drivers. */
  jobs: PrintJob[];
  /** The key of the document being printed. */
  activeKey: string | null;
}

/** Prints one document at a time. A job stays stored, under its own key, until the printer has taken all of it. */
export class PrintJobs {
  readonly store = createStore<PrintJobsState>(() => ({
    jobs: [],
    activeKey: null,
  }));

  constructor(
    private readonly sync: SyncEngine,
    private readonly connection: PrinterConnection,
  ) {}

  async loadJobs(): Promise<void> {
    const jobs = await this.sync.storage.readByPrefix(
      KEY_PREFIX,
      printJobSchema,
    );
    this.store.setState({
      jobs: jobs.sort(
        (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
      ),
    });
  }

  /**
   * Disconnects an idle printer in the background, where Android reports no lost
   * connection. It also frees the printer for another phone.
   */
  startBackgroundRelease(): Unsubscribe {
    return this.sync.services.lifecycle.onChange(() =>
      this.releaseIdlePrinter(),
    );
  }

  /** Rejects only when the job cannot be stored. */
  printDocument(document: PrintDocument): Promise<PrintResult> {
    const driverId = this.sync.sessions.getActiveDriverId();
    if (!driverId) {
      throw new SignedOutError('A print job requires an active driver');
    }
    return this.printJob({
      ...document,
      driverId,
      createdAt: this.sync.clock.getNow(),
      failure: 'unavailable',
    });
  }

  printJob(job: PrintJob): Promise<PrintResult> {
    // Each step first stores the failure that applies if the app is killed during it.
    return this.runExclusively(job.key, async () => {
      await this.saveJob({ ...job, failure: 'unavailable' });
      if (!(await this.connection.connectPrinter())) {
        return 'unavailable';
      }
      await this.saveJob({ ...job, failure: 'interrupted' });
      const result = await this.sendBlocks(job.blocks);
      if (result === 'printed') {
        await this.removeJob(job.key);
      }
      return result;
    });
  }

  /** A test page is not kept when it fails. */
  printTestPage(blocks: PrintBlock[]): Promise<PrintResult> {
    return this.runExclusively('testPage', async () =>
      (await this.connection.connectPrinter())
        ? this.sendBlocks(blocks)
        : 'unavailable',
    );
  }

  async removeJob(key: string): Promise<void> {
    await this.sync.storage.removeValue(KEY_PREFIX + key);
    this.store.setState(({ jobs }) => ({
      jobs: jobs.filter(job => job.key !== key),
    }));
  }

  private async saveJob(job: PrintJob): Promise<void> {
    await this.sync.storage.writeValue(KEY_PREFIX + job.key, job);
    this.store.setState(({ jobs }) => ({
      jobs: jobs.some(({ key }) => key === job.key)
        ? jobs.map(other => (other.key === job.key ? job : other))
        : [...jobs, job],
    }));
  }

  private async runExclusively(
    key: string,
    runPrint: () => Promise<PrintResult>,
  ): Promise<PrintResult> {
    const { activeKey } = this.store.getState();
    if (activeKey !== null) {
      throw new Error(`Cannot print "${key}" while "${activeKey}" is printing`);
    }
    this.store.setState({ activeKey: key });
    try {
      return await runPrint();
    } finally {
      this.store.setState({ activeKey: null });
      this.releaseIdlePrinter();
    }
  }

  private async sendBlocks(blocks: PrintBlock[]): Promise<PrintResult> {
    const { logger, printer: port } = this.sync.services;
    const printer = this.connection.pairedPrinter.getValue();
    if (!printer) {
      return 'unavailable';
    }
    try {
      const bytes = encodeEscPos(blocks, printer);
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
        await runWithTimeout('writeBytes', CHUNK_TIMEOUT_MS, () =>
          port.writeBytes(
            printer.id,
            bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
          ),
        );
      }
      return 'printed';
    } catch (error) {
      logger.warn(`Could not send a job to the printer ${printer.id}`, error);
      await this.connection.disconnectPrinter();
      return 'interrupted';
    }
  }

  private releaseIdlePrinter(): void {
    if (
      !this.sync.services.lifecycle.isInForeground() &&
      this.store.getState().activeKey === null
    ) {
      void this.connection.disconnectPrinter();
    }
  }
}
