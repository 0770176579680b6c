import type { DocumentType } from '@kilopost/domain';
import { z } from 'zod';
import type { TemporaryFile } from '../../shared/services/files';
import type { OutboxItem } from '../../sync/outbox/outboxItem';
import { StoredValue } from '../../sync/storage/StoredValue';
import { SyncEngine } from '../../sync/SyncEngine';
import type { FilesStore } from '../files/filesStore';
import {
  countPages,
  documentDraftSchema,
  replaceDraft,
  selectDraft,
  type DocumentDraft,
  type DraftKey,
} from './documentDraft';
import type { ProofStore, StoredPage } from './proofStore';

/** Keeps each page on the device from its capture on, also across a restart and a sign-out. */
export class DocumentDraftStore {
  /** The drafts of all drivers. Each has at least one page. */
  readonly drafts: StoredValue<DocumentDraft[]>;

  constructor(
    private readonly sync: SyncEngine,
    private readonly files: FilesStore,
    private readonly proof: ProofStore,
  ) {
    this.drafts = sync.addStoredValue({
      key: 'documentDrafts',
      schema: z.array(documentDraftSchema),
      initialValue: [],
      lifetime: 'device',
    });
    // This also runs at start-up and sign-in, for a page that a killed app left in both stores.
    sync.outbox.store.subscribe(({ items }) => this.removeQueuedPages(items));
  }

  /** Adds a page, or replaces the one at `index`. If storing fails, it rejects and nothing changes. */
  async savePage(
    key: DraftKey,
    index: number,
    source: TemporaryFile,
  ): Promise<void> {
    await this.files.storeFile(source, async file => {
      const draft = this.getDraft(key);
      const pages = [...draft.pages];
      const replacedPages = pages.splice(index, 1, {
        ...file,
        sizeBytes: source.sizeBytes,
      });
      await this.saveDraft({ ...draft, pages });
      await this.files.removeStoredFiles(replacedPages);
    });
  }

  /** Deletes the pages with their files. A draft ends with its last page. */
  async discardPages(key: DraftKey, pages: StoredPage[]): Promise<void> {
    const draft = this.getDraft(key);
    await this.saveDraft({
      ...draft,
      pages: draft.pages.filter(page => !pages.includes(page)),
    });
    // A page that has left the draft meanwhile belongs to its outbox item.
    await this.files.removeStoredFiles(
      draft.pages.filter(page => pages.includes(page)),
    );
  }

  setType(key: DraftKey, type: DocumentType): void {
    this.trySaveDraft({ ...this.getDraft(key), type });
  }

  /** Moves the pages to the outbox. If storing fails, it rejects and the remaining pages stay. */
  async sendDraft(key: DraftKey): Promise<void> {
    const draft = this.getDraft(key);
    const submittedAt = draft.submittedAt ?? this.sync.clock.getNow();
    await this.saveDraft({ ...draft, submittedAt });
    for (const [index, page] of draft.pages.entries()) {
      await this.proof.saveDocumentPage(page, {
        ...draft.target,
        driverId: draft.driverId,
        type: draft.type,
        createdAt: submittedAt,
        pageNumber: draft.queuedPageCount + index + 1,
        pageCount: countPages(draft),
      });
    }
  }

  private getDraft(key: DraftKey): DocumentDraft {
    return selectDraft(this.drafts.getValue(), key);
  }

  private removeQueuedPages(items: OutboxItem[]): void {
    const submittedDrafts = this.drafts
      .getValue()
      .filter(draft => draft.submittedAt);
    for (const draft of submittedDrafts) {
      const pages = draft.pages.filter(
        ({ name }) => !items.some(item => item.file?.name === name),
      );
      if (pages.length < draft.pages.length) {
        const queuedPageCount = countPages(draft) - pages.length;
        this.trySaveDraft({ ...draft, pages, queuedPageCount });
      }
    }
  }

  private async saveDraft(draft: DocumentDraft): Promise<void> {
    const previousDrafts = this.drafts.getValue();
    try {
      await this.drafts.setValue(replaceDraft(previousDrafts, draft));
    } catch (error) {
      this.drafts.store.setState({ value: previousDrafts });
      throw error;
    }
  }

  private trySaveDraft(draft: DocumentDraft): void {
    void this.drafts.trySetValue(replaceDraft(this.drafts.getValue(), draft));
  }
}
