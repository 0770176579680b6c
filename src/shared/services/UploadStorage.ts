export interface StoredFile {
  /** Relative to the storage, because the absolute path changes with each iOS update. */
  name: string;
  /** The name that dispatch sees. */
  fileName: string;
  mime: string;
}

/** Durable storage for the files that wait for upload. */
export interface UploadStorage {
  /** Copies a temporary file from the camera or a picker. */
  importFile: (temporaryUri: string, name: string) => Promise<void>;
  /** Deletes the source of an import. Succeeds when it is already gone. */
  removeTemporaryFile: (temporaryUri: string) => Promise<void>;
  writeText: (name: string, text: string) => Promise<void>;
  hasFile: (name: string) => Promise<boolean>;
  /** Returns a URI for display. It is valid until the app ends. */
  getUri: (name: string) => Promise<string>;
  /** Appends the file to `form` as the part `file`. */
  appendToForm: (form: FormData, file: StoredFile) => Promise<void>;
  /** Succeeds when the file is already gone. */
  removeFile: (name: string) => Promise<void>;
}
