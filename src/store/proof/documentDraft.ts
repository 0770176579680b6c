import { DOCUMENT_TYPES, stopTargetSchema } from '@kilopost/domain';
import { z } from 'zod';

export const documentDraftSchema = z.object({
  driverId: z.string(),
  target: stopTargetSchema.optional(),
  type: z.enum(DOCUMENT_TYPES),
  /** The pages that are not in the outbox. */
  pages: z.array(
    z.object({
      name: z.string(),
      fileName: z.string(),
      mime: z.string(),
      sizeBytes: z.number(),
    }),
  ),
  /** The pages that an interrupted Send has put in the outbox. */
  queuedPageCount: z.number(),
  /** The time of the first tap on Send, so that a second one continues the same document. */
  submittedAt: z.string().nullable(),
});

/** A document between its first page and Send. */
export type DocumentDraft = z.infer<typeof documentDraftSchema>;

/** A driver has at most one draft for each stop, and one for no stop. */
export type DraftKey = Pick<DocumentDraft, 'driverId' | 'target'>;

function hasSameKey(a: DraftKey, b: DraftKey): boolean {
  return a.driverId === b.driverId && a.target?.stopId === b.target?.stopId;
}

/** Returns the draft with `key`, or a new one without pages. */
export function selectDraft(
  drafts: DocumentDraft[],
  key: DraftKey,
): DocumentDraft {
  return (
    drafts.find(draft => hasSameKey(draft, key)) ?? {
      ...key,
      type: 'delivery_note',
      pages: [],
      queuedPageCount: 0,
      submittedAt: null,
    }
  );
}

/** Replaces the draft with the same key, or removes it when `draft` has no page. */
export function replaceDraft(
  drafts: DocumentDraft[],
  draft: DocumentDraft,
): DocumentDraft[] {
  const otherDrafts = drafts.filter(other => !hasSameKey(other, draft));
  return draft.pages.length > 0 ? [...otherDrafts, draft] : otherDrafts;
}

export function countPages({ pages, queuedPageCount }: DocumentDraft): number {
  return queuedPageCount + pages.length;
}
