/** Photos and signatures. Paths are relative to the app's private media directory. */
export interface MediaFiles {
  /** Moves the temporary file at `sourceUri` to `path`, creating directories and replacing a file. */
  storeFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to a URI that an image component can show, or null when the file does not exist. */
  findFileUri(path: string): Promise<string | null>;
  /** Resolves to a multipart body with the field `file`, or null when the file does not exist. */
  createUploadBody(path: string, contentType: string): Promise<FormData | null>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
}
