import {
  MAX_PAGE_COUNT,
  type DocumentType,
  type StopTarget,
} from '@kilopost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '../../../shared/hooks/useSave';
import type { TemporaryFile } from '../../../shared/services/files';
import { useStores } from '../../../store/hooks/useStores';

export interface DocumentDraft {
  pages: TemporaryFile[];
  /** The page under review, or the index that the next capture takes. */
  pageIndex: number;
  isCapturing: boolean;
  canAddPage: boolean;
  type: DocumentType;
  isSaving: boolean;
  isSaved: boolean;
  setType: (type: DocumentType) => void;
  /** Opens the camera. An existing page at `index` stays until its replacement arrives. */
  startCapture: (index: number) => void;
  acceptPage: (file: TemporaryFile) => void;
  reviewPage: (index: number) => void;
  removePage: () => void;
  saveDocument: () => void;
}

/** The pages of a document between the first capture and Send. */
export function useDocumentDraft(
  target: StopTarget | undefined,
): DocumentDraft {
  const { t } = useTranslation();
  const { proof, sync } = useStores();
  const { isSaving, runSave } = useSave();
  const [pages, setPages] = useState<TemporaryFile[]>([]);
  const [step, setStep] = useState({ isCapturing: true, pageIndex: 0 });
  const [type, setType] = useState<DocumentType>('delivery_note');
  const [isSaved, setIsSaved] = useState(false);
  // Set when storage failed between two pages, so that a retry continues the same document.
  const [savedPart, setSavedPart] = useState<{
    createdAt: string;
    pageCount: number;
  }>();
  const savedPageCount = savedPart?.pageCount ?? 0;
  const pageCount = savedPageCount + pages.length;
  const { pageIndex } = step;

  function acceptPage(file: TemporaryFile): void {
    setPages([
      ...pages.slice(0, pageIndex),
      file,
      ...pages.slice(pageIndex + 1),
    ]);
    setStep({ isCapturing: false, pageIndex });
  }

  function removePage(): void {
    setPages(pages.filter((_page, index) => index !== pageIndex));
    setStep({
      isCapturing: pages.length === 1,
      pageIndex: Math.max(pageIndex - 1, 0),
    });
  }

  async function savePages(): Promise<void> {
    const createdAt = savedPart?.createdAt ?? sync.clock.getNow();
    for (const [index, page] of pages.entries()) {
      const pageNumber = savedPageCount + index + 1;
      try {
        await proof.saveDocumentPage(page, {
          ...target,
          type,
          createdAt,
          pageNumber,
          pageCount,
        });
      } catch (error) {
        setSavedPart({ createdAt, pageCount: pageNumber - 1 });
        setPages(pages.slice(index));
        setStep({ isCapturing: false, pageIndex: 0 });
        throw error;
      }
    }
  }

  return {
    ...step,
    pages,
    canAddPage: pageCount < MAX_PAGE_COUNT,
    type,
    isSaving,
    isSaved,
    setType,
    startCapture: index => setStep({ isCapturing: true, pageIndex: index }),
    acceptPage,
    reviewPage: index =>
      setStep({
        isCapturing: false,
        pageIndex: Math.min(index, pages.length - 1),
      }),
    removePage,
    saveDocument: () =>
      runSave(savePages, {
        successText: t('documents.saved'),
        onSaved: () => setIsSaved(true),
      }),
  };
}
