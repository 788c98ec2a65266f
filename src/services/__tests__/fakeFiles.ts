// Stands in for expo-file-system, on a temporary folder and real HTTP.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const document = fs.mkdtempSync(path.join(tmpdir(), 'lyrid-documents-'));

export const Paths = {
  document,
  cache: path.join(document, 'cache'),
  availableDiskSpace: Infinity,
};

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = path.join(
      ...parts.map((part) => (typeof part === 'string' ? part : part.uri))
    );
  }
  get name() {
    return path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.uri, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  /** As on Android, it writes straight to the destination and leaves what it got. */
  static async downloadFileAsync(url: string, to: File, options: RequestInit) {
    const response = await fetch(url, options);
    if (!response.ok) throw new Error(`response has status ${response.status}`);
    if (Paths.availableDiskSpace === 0) throw new Error('write failed: ENOSPC');
    for await (const bytes of response.body!) fs.appendFileSync(to.uri, bytes);
  }
  create() {
    this.write('');
  }
  write(text: string) {
    fs.writeFileSync(this.uri, text);
  }
  copySync(to: File) {
    fs.copyFileSync(this.uri, to.uri);
  }
  moveSync(to: File) {
    fs.renameSync(this.uri, to.uri);
  }
}

/** The name of every file among the documents, sorted. */
export function storedFiles() {
  return fs
    .readdirSync(Paths.document, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}
