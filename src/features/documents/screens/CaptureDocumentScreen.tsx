import type { ReactElement } from 'react';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import type { ScreenProps } from '../../../shared/types/navigation';
import { PageCapture } from '../components/PageCapture';
import { PageReview } from '../components/PageReview';
import { useDraftEditor } from '../hooks/useDraftEditor';

export function CaptureDocumentScreen({
  route: { params: target },
}: ScreenProps<'CaptureDocument'>): ReactElement {
  const editor = useDraftEditor(target);
  const page = editor.pages[editor.pageIndex];
  return (
    <>
      {page && !editor.isCapturing ? (
        <PageReview editor={editor} page={page} stopName={target?.stopName} />
      ) : (
        <PageCapture editor={editor} stopName={target?.stopName} />
      )}
      <DiscardGuard
        hasChanges={editor.pages.length > 0}
        isSaved={editor.isSaved}
        onDiscard={() => editor.discardPages(editor.pages)}
      />
    </>
  );
}
