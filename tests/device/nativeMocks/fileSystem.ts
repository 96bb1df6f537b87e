/** expo-file-system on the real file system, with the native module's order of steps and errors. */
import fs from 'node:fs';
import path from 'node:path';

export const Paths = { document: '' };

class Entry {
  uri: string;
  path: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
    if (!this.uri.startsWith('file://')) throw new Error(`URI ${this.uri} has no file scheme`);
    this.path = this.uri.replace('file://', '');
  }

  get exists() {
    return fs.existsSync(this.path);
  }
}

export class Directory extends Entry {
  create({ idempotent = false, intermediates = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error(`Directory ${this.path} already exists`);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }

  async move(destination: File, { overwrite = false } = {}) {
    if (overwrite) fs.rmSync(destination.path, { force: true });
    if (destination.exists) throw new Error(`File ${destination.path} already exists`);
    await fs.promises.rename(this.path, destination.path);
  }
}
