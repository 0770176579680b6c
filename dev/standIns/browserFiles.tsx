import { mimeSchema } from '@kilopost/domain';
import type { ReactElement } from 'react';
import type {
  FilePickers,
  FileViewer,
  PdfViewProps,
  TemporaryFile,
} from '../../src/shared/services/files';
import { logDeviceEvent } from './deviceLog';
import { isSwitchOn } from './deviceSwitches';

const FRAME_STYLE = { flex: 1, border: 0 };

export function toTemporaryFile(
  content: Blob,
  fileName: string,
): TemporaryFile {
  return {
    uri: URL.createObjectURL(content),
    fileName,
    mime: mimeSchema.parse(content.type),
    sizeBytes: content.size,
  };
}

function openFileDialog(accept: string): Promise<TemporaryFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toTemporaryFile(file, file.name) : null);
    });
    input.click();
  });
}

export const browserFilePickers: FilePickers = {
  pickImage: () => openFileDialog('image/*'),
  pickFile: () => openFileDialog(''),
};

/** The switch "noViewerApp" simulates a phone that has no app for the file. */
export const browserFileViewer: FileViewer = {
  openFile({ fileName }) {
    const hasApp = !isSwitchOn('noViewerApp');
    logDeviceEvent(
      hasApp
        ? `Opened ${fileName} in the system viewer`
        : `No app for ${fileName}`,
    );
    return Promise.resolve(hasApp);
  },
};

/** Uses the browser's own PDF viewer, which does not report its page. */
export function BrowserPdfView({ uri }: PdfViewProps): ReactElement {
  return (
    <iframe
      title="PDF"
      src={`${uri}#toolbar=0&view=FitH`}
      style={FRAME_STYLE}
    />
  );
}
