/** A file from the camera or a picker. The system may delete it once the app has ended. */
export interface TemporaryFile {
  uri: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
}

/** Each picker resolves to null when the driver cancels. */
export interface FilePickers {
  /** Opens the gallery, and downscales the chosen photo. */
  pickImage: () => Promise<TemporaryFile | null>;
  pickFile: () => Promise<TemporaryFile | null>;
}

export interface FileViewer {
  /** Opens the system viewer. Resolves to false when no installed app handles the file. */
  openFile: (file: {
    uri: string;
    fileName: string;
    mime: string;
  }) => Promise<boolean>;
}

export interface CachedFile {
  name: string;
  uri: string;
  sizeBytes: number;
  modifiedMs: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
  onProgress: (receivedBytes: number) => void;
}

interface DownloadResponse {
  status: number;
  headers: Pick<Headers, 'get'>;
}

/** A directory for downloaded files, which the system does not purge. */
export interface FileCache {
  listFiles: () => Promise<CachedFile[]>;
  /** Rejects when the file does not exist. */
  getFile: (name: string) => Promise<CachedFile>;
  /** Resolves for any HTTP status. Whatever the result, the file can be partial or absent. */
  downloadFile: (request: DownloadRequest) => Promise<DownloadResponse>;
  importFile: (sourceUri: string, name: string) => Promise<void>;
  /** Replaces an existing file named `newName`. */
  renameFile: (name: string, newName: string) => Promise<void>;
  /** Succeeds when the file is already gone. */
  removeFile: (name: string) => Promise<void>;
}

export interface PdfViewProps {
  /** A local file. */
  uri: string;
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: (error: unknown) => void;
}
