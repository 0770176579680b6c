import type { ReactElement } from 'react';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import type { ScreenProps } from '../../../shared/types/navigation';
import { PageCapture } from '../components/PageCapture';
import { PageReview } from '../components/PageReview';
import { useDocumentDraft } from '../hooks/useDocumentDraft';

export function CaptureDocumentScreen({
  route: { params: target },
}: ScreenProps<'CaptureDocument'>): ReactElement {
  const draft = useDocumentDraft(target);
  const page = draft.pages[draft.pageIndex];
  return (
    <>
      {page && !draft.isCapturing ? (
        <PageReview draft={draft} page={page} stopName={target?.stopName} />
      ) : (
        <PageCapture draft={draft} stopName={target?.stopName} />
      )}
      <DiscardGuard
        hasChanges={draft.pages.length > 0}
        isSaved={draft.isSaved}
      />
    </>
  );
}
