import {
  getFileExtension,
  isFileTooLarge,
  JPEG_MIME,
  mimeSchema,
} from '@kilopost/domain';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FilePickers, TemporaryFile } from '../shared/services/files';
import { describeTemporaryFile, PHOTO_LONG_SIDE_PX } from './localFiles';

async function pickImage(): Promise<TemporaryFile | null> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    // iOS converts HEIC to JPEG only when it resizes or the quality is below 1.
    maxWidth: PHOTO_LONG_SIDE_PX,
    maxHeight: PHOTO_LONG_SIDE_PX,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(
      `The image picker failed with "${errorCode}": ${errorMessage}`,
    );
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    return null;
  }
  // iOS reports "image/jpg", which is not a registered type.
  const mime =
    !asset.type || asset.type === 'image/jpg' ? JPEG_MIME : asset.type;
  const extension = mime === JPEG_MIME ? '.jpg' : getFileExtension(asset.uri);
  return describeTemporaryFile(asset.uri, `photo${extension}`, mime);
}

async function pickFile(): Promise<TemporaryFile | null> {
  try {
    const [pickedFile] = await pick();
    return await copyPickedFile(pickedFile);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Android returns a content:// URI, whose permission ends with the activity. */
async function copyPickedFile({
  uri,
  name,
  type,
  size,
}: DocumentPickerResponse): Promise<TemporaryFile> {
  const fileName = name?.trim() || 'file';
  if (size !== null && isFileTooLarge(size)) {
    // The caller refuses it by its size, so a copy would only fill the disk.
    return { uri, fileName, mime: mimeSchema.parse(type), sizeBytes: size };
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: `file${getFileExtension(fileName)}` }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  return describeTemporaryFile(copy.localUri, fileName, type);
}

export const filePickers: FilePickers = { pickImage, pickFile };
