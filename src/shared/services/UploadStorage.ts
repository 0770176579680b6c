export interface StoredFile {
  /** Relative to the storage, because the absolute path changes with each iOS update. */
  name: string;
  /** The name that dispatch sees. */
  fileName: string;
  mime: string;
}

/** Durable storage for the files that wait for upload. */
export interface UploadStorage {
  hasFile: (name: string) => Promise<boolean>;
  /** Appends the file to `form` as the part `file`. */
  appendToForm: (form: FormData, file: StoredFile) => Promise<void>;
  /** Succeeds when the file is already gone. */
  removeFile: (name: string) => Promise<void>;
}
