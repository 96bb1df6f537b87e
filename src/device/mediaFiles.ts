import { Directory, File, Paths } from 'expo-file-system';

const MEDIA_DIRECTORY_NAME = 'media';

/** Photos and signatures. Paths are relative to the app's private media directory. */
export interface MediaFiles {
  /**
   * Moves the temporary file at `sourceUri` to `path`, creating directories and replacing a file.
   * Repeating a completed move does nothing.
   */
  storeFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to a URI that an image component can show, or null when the file does not exist. */
  findFileUri(path: string): Promise<string | null>;
  /** Resolves to a multipart body with the field `file`, or null when the file does not exist. */
  createUploadBody(path: string, contentType: string): Promise<FormData | null>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
}

function getMediaFile(path: string): File {
  return new File(Paths.document, MEDIA_DIRECTORY_NAME, path);
}

export const expoMediaFiles: MediaFiles = {
  async storeFile(sourceUri, path) {
    // On iOS, react-native-view-shot returns a path without a scheme.
    const source = new File(sourceUri.startsWith('/') ? `file://${sourceUri}` : sourceUri);
    const destination = getMediaFile(path);
    // Repeating the move would delete the destination and then fail on the missing source.
    const isAlreadyMoved = !source.exists && destination.exists;
    if (isAlreadyMoved) return;

    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await source.move(destination, { overwrite: true });
  },
  async findFileUri(path) {
    const file = getMediaFile(path);
    return file.exists ? file.uri : null;
  },
  async createUploadBody(path, contentType) {
    const file = getMediaFile(path);
    if (!file.exists) return null;
    const body = new FormData();
    // React Native streams a part of this shape from disk. The DOM's FormData type lacks it.
    body.append('file', { uri: file.uri, name: file.name, type: contentType } as unknown as Blob);
    return body;
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, MEDIA_DIRECTORY_NAME, path);
    if (directory.exists) directory.delete();
  },
  async deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
