import type { TFunction } from 'i18next';
import { v4 as generateUuid } from 'uuid';
import type { z } from 'zod';
import type { StoredFile } from '../../shared/services/UploadStorage';
import type { IconName } from '../../shared/types/icons';
import type { ScreenTarget } from '../../shared/types/navigation';
import type { ApiRequest } from '../api/HttpClient';
import type { Outbox } from './Outbox';
import type { OutboxItem, Write } from './outboxItem';

/** Who made a write, in which vehicle, and when. */
export type WriteOrigin = Pick<
  OutboxItem,
  'driverId' | 'vehicleId' | 'createdAt'
>;

/** How the "Waiting to send" screen names a write. */
export interface WriteSummary {
  icon: IconName;
  title: string;
  detail: string;
  /** The screen that shows or corrects the write. */
  target?: ScreenTarget;
}

export interface WriteDefinition<Payload> {
  /** Stored with each item, so it never changes after a release. */
  kind: string;
  /** Parses both new and stored payloads, so it must accept its own output. */
  schema: z.ZodType<Payload>;
  getOrderingKey: (
    write: WriteOrigin & { id: string; payload: Payload },
  ) => string;
  buildRequest: (write: Write<Payload>) => ApiRequest;
  getSummary: (write: Write<Payload>, t: TFunction) => WriteSummary;
}

/** Returns the definition unchanged. It exists to infer `Payload` from the schema. */
export function defineWrite<Payload>(
  definition: WriteDefinition<Payload>,
): WriteDefinition<Payload> {
  return definition;
}

export interface EnqueueOptions extends Partial<WriteOrigin> {
  /** A file in the upload storage. It is uploaded first, and deleted with the item. */
  file?: StoredFile;
}

/** The typed entry to the outbox for one kind of write. */
export class WriteKind<Payload> {
  readonly kind: string;
  private readonly writesByItem = new WeakMap<OutboxItem, Write<Payload>>();

  constructor(
    private readonly definition: WriteDefinition<Payload>,
    private readonly outbox: Outbox,
    private readonly getOrigin: () => WriteOrigin,
  ) {
    this.kind = definition.kind;
  }

  /** Validates and stores a write, then resolves to its id. It does not wait for the network. */
  async enqueueWrite(
    input: Payload,
    { file, ...origin }: EnqueueOptions = {},
  ): Promise<string> {
    const { kind, schema, getOrderingKey } = this.definition;
    const write = {
      ...this.getOrigin(),
      ...origin,
      id: generateUuid(),
      payload: schema.parse(input),
    };
    await this.outbox.addItem({
      ...write,
      kind,
      orderingKey: getOrderingKey(write),
      file: file ?? null,
    });
    return write.id;
  }

  /** Returns the item with a typed payload, or undefined if it is of another kind or invalid. */
  parseItem(item: OutboxItem): Write<Payload> | undefined {
    if (item.kind === this.definition.kind && !this.writesByItem.has(item)) {
      const result = this.definition.schema.safeParse(item.payload);
      if (result.success) {
        this.writesByItem.set(item, { ...item, payload: result.data });
      }
    }
    return this.writesByItem.get(item);
  }

  buildRequest(item: OutboxItem): ApiRequest | undefined {
    const write = this.parseItem(item);
    return write && this.definition.buildRequest(write);
  }

  getSummary(item: OutboxItem, t: TFunction): WriteSummary | undefined {
    const write = this.parseItem(item);
    return write && this.definition.getSummary(write, t);
  }
}
