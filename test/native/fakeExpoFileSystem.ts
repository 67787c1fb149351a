// An in-memory stand-in for the part of expo-file-system that the adapters use.

export const disk = {
  files: new Map<string, { content: string; lastModified: number }>(),
  directories: new Set<string>(),
  availableBytes: Infinity,
  /** Runs between the delete and the rename that make up an overwriting move. */
  beforeRename: (_destinationUri: string): void => {},
};

export function resetDisk() {
  disk.files.clear();
  disk.directories.clear();
  disk.availableBytes = Infinity;
  disk.beforeRename = () => {};
}

export function writeFile(uri: string, content: string, lastModified = Date.now()) {
  disk.directories.add(getParentUri(uri));
  disk.files.set(uri, { content, lastModified });
}

export function readAllFiles() {
  return Object.fromEntries([...disk.files].map(([uri, { content }]) => [uri, content]));
}

function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function getStoredFile(uri: string) {
  const storedFile = disk.files.get(uri);
  if (!storedFile) throw new Error(`${uri} does not exist`);
  return storedFile;
}

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (segment instanceof Entry ? segment.uri : segment))
      .join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return getStoredFile(this.uri).content.length;
  }

  get lastModified() {
    return getStoredFile(this.uri).lastModified;
  }

  create() {
    writeFile(this.uri, '');
  }

  open() {
    const storedFile = getStoredFile(this.uri);
    return {
      writeBytes(bytes: Uint8Array) {
        if (bytes.length > disk.availableBytes) throw new Error('write failed: ENOSPC');
        storedFile.content += Buffer.from(bytes).toString();
      },
      close() {},
    };
  }

  async bytes() {
    return new TextEncoder().encode(getStoredFile(this.uri).content);
  }

  delete() {
    getStoredFile(this.uri);
    disk.files.delete(this.uri);
  }

  moveSync(destination: File, { overwrite = false } = {}) {
    const storedFile = getStoredFile(this.uri);
    if (!disk.directories.has(getParentUri(destination.uri))) {
      throw new Error(`The directory of ${destination.uri} does not exist`);
    }
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} exists`);
    disk.files.delete(destination.uri);
    disk.beforeRename(destination.uri);
    disk.files.delete(this.uri);
    disk.files.set(destination.uri, storedFile);
    this.uri = destination.uri;
  }

  async move(destination: File, options?: { overwrite?: boolean }) {
    this.moveSync(destination, options);
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.directories.has(this.uri);
  }

  create() {
    disk.directories.add(this.uri);
  }

  list() {
    return [...disk.files.keys()]
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    disk.directories.delete(this.uri);
  }
}

export const FileMode = { WriteOnly: 'w' };

export const Paths = {
  cache: new Directory('cache'),
  document: new Directory('documents'),
  get availableDiskSpace() {
    return disk.availableBytes;
  },
};
