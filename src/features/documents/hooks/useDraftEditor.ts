import {
  MAX_PAGE_COUNT,
  type DocumentType,
  type StopTarget,
} from '@kilopost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '../../../shared/hooks/useSave';
import type { TemporaryFile } from '../../../shared/services/files';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import { useStores } from '../../../store/hooks/useStores';
import { countPages, selectDraft } from '../../../store/proof/documentDraft';
import type { StoredPage } from '../../../store/proof/proofStore';

export interface DraftEditor {
  pages: StoredPage[];
  /** The page under review, or the index that the next capture takes. */
  pageIndex: number;
  isCapturing: boolean;
  canAddPage: boolean;
  type: DocumentType;
  /** True from the tap on Send on, unless storing fails. */
  isSending: boolean;
  isSaved: boolean;
  setType: (type: DocumentType) => void;
  /** Opens the camera. An existing page at `index` stays until its replacement arrives. */
  startCapture: (index: number) => void;
  /** Rejects when the page cannot be stored. */
  acceptPage: (file: TemporaryFile) => Promise<void>;
  reviewPage: (index: number) => void;
  discardPages: (pages: StoredPage[]) => void;
  sendDocument: () => void;
}

/** Edits the active driver's draft for `target`. A stored draft opens at its first page. */
export function useDraftEditor(target: StopTarget | undefined): DraftEditor {
  const { t } = useTranslation();
  const { documentDrafts, sync } = useStores();
  // Fixed when the screen opens, so that the pages stay those of their author.
  const [driverId] = useState(() => sync.getWriteOrigin().driverId);
  const key = { driverId, target };
  const storedDraft = selectDraft(useStoredValue(documentDrafts.drafts), key);
  const [step, setStep] = useState({
    isCapturing: storedDraft.pages.length === 0,
    pageIndex: 0,
  });
  const discarding = useSave();
  const sending = useSave();
  const [isSaved, setIsSaved] = useState(false);
  // Send empties the stored draft, while its pages stay on screen until the screen closes.
  const [submittedDraft, setSubmittedDraft] = useState(storedDraft);
  const isSending = sending.isSaving || isSaved;
  const draft = isSending ? submittedDraft : storedDraft;
  const lastPageIndex = Math.max(draft.pages.length - 1, 0);
  const pageIndex = step.isCapturing
    ? step.pageIndex
    : Math.min(step.pageIndex, lastPageIndex);

  function reviewPage(index: number): void {
    setStep({ isCapturing: false, pageIndex: index });
  }

  async function acceptPage(file: TemporaryFile): Promise<void> {
    await documentDrafts.savePage(key, pageIndex, file);
    reviewPage(pageIndex);
  }

  function sendDocument(): void {
    setSubmittedDraft(draft);
    sending.runSave(() => documentDrafts.sendDraft(key), {
      successText: t('documents.saved'),
      onSaved: () => setIsSaved(true),
    });
  }

  return {
    pages: draft.pages,
    pageIndex,
    isCapturing: step.isCapturing,
    canAddPage: countPages(draft) < MAX_PAGE_COUNT,
    type: draft.type,
    isSending,
    isSaved,
    setType: type => documentDrafts.setType(key, type),
    startCapture: index => setStep({ isCapturing: true, pageIndex: index }),
    acceptPage,
    reviewPage,
    discardPages: pages =>
      discarding.runSave(() => documentDrafts.discardPages(key, pages)),
    sendDocument,
  };
}
