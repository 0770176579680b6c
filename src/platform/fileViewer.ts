import {
  errorCodes,
  isErrorWithCode,
  viewDocument,
} from '@react-native-documents/viewer';
import type { FileViewer } from '../shared/services/files';

export const fileViewer: FileViewer = {
  async openFile({ uri, fileName, mime }) {
    try {
      await viewDocument({ uri, mimeType: mime, headerTitle: fileName });
      return true;
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE
      ) {
        return false;
      }
      throw error;
    }
  },
};
