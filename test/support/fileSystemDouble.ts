// An in-memory expo-file-system. As on a phone, `copy`, `move` and reads are asynchronous, and
// deleting a missing path throws. Install it with:
//   jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));
//   beforeEach(resetFileSystem);
import { posix } from 'node:path';
import { setImmediate } from 'node:timers/promises';

const DOCUMENT_URI = 'file:///documents';
const CACHE_URI = 'file:///cache';
const DEFAULT_CAPACITY = 1024 ** 3;

/** The state behind the classes. Keys are URIs without a trailing slash. */
export const fileSystem = {
  files: new Map<string, Uint8Array>(),
  directories: new Set([DOCUMENT_URI, CACHE_URI]),
  /** The number of bytes that all files together can hold. */
  capacity: DEFAULT_CAPACITY,
  /** Past `capacity`, iOS throws a localized error and Android truncates the file silently. */
  throwsWhenFull: true,
};

export function resetFileSystem() {
  fileSystem.files.clear();
  fileSystem.directories = new Set([DOCUMENT_URI, CACHE_URI]);
  fileSystem.capacity = DEFAULT_CAPACITY;
  fileSystem.throwsWhenFull = true;
  Paths.appleSharedContainers = {};
}

/** Creates the file at `uri` with its parent directories, regardless of `capacity`. */
export function storeFile(uri: string, content: Uint8Array | string) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  fileSystem.files.set(file.path, toBytes(content));
  return file;
}

export function listFileUris() {
  return [...fileSystem.files.keys()].sort();
}

function toBytes(content: Uint8Array | string) {
  return Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
}

class Entry {
  path: string;

  constructor(...segments: (string | Entry)[]) {
    const paths = segments.map((segment) => (segment instanceof Entry ? segment.path : segment));
    const [, scheme = '', path] = /^(\w+:\/\/)?(.*)$/s.exec(paths.join('/'));
    this.path = scheme + posix.normalize(path).replace(/\/$/, '');
  }

  get name() {
    return posix.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  prepareCreation({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.path} already exists`);
    if (this.exists) this.delete();
    const parent = this.parentDirectory;
    if (parent.exists) return;
    if (!intermediates) throw new Error(`${parent.path} does not exist`);
    parent.create({ intermediates });
  }

  delete() {
    if (!this.exists) throw new Error(`Unable to delete ${this.path}: path does not exist`);
    for (const collection of [fileSystem.files, fileSystem.directories]) {
      for (const path of [...collection.keys()]) {
        if (path === this.path || path.startsWith(`${this.path}/`)) collection.delete(path);
      }
    }
  }
}

export class Directory extends Entry {
  get uri() {
    return `${this.path}/`;
  }

  get exists() {
    return /:\/\/\.?$/.test(this.path) || fileSystem.directories.has(this.path);
  }

  create(options = {}) {
    if (options.idempotent && this.exists) return;
    this.prepareCreation(options);
    fileSystem.directories.add(this.path);
  }

  list() {
    if (!this.exists) throw new Error(`${this.path} does not exist`);
    return [
      ...[...fileSystem.directories].map((path) => new Directory(path)),
      ...listFileUris().map((path) => new File(path)),
    ].filter((entry) => entry.parentDirectory.path === this.path);
  }
}

export class File extends Entry {
  get uri() {
    return this.path;
  }

  get exists() {
    return fileSystem.files.has(this.path);
  }

  get size() {
    return fileSystem.files.get(this.path)?.length ?? 0;
  }

  create(options = {}) {
    this.prepareCreation(options);
    fileSystem.files.set(this.path, new Uint8Array());
  }

  write(content: Uint8Array | string, { append = false, encoding = 'utf8' } = {}) {
    const prefix = append && this.exists ? this.bytesSync() : new Uint8Array();
    const bytes = Buffer.concat([prefix, Buffer.from(content, encoding)]);
    this.create({ overwrite: true });
    const storedBytes = toBytes(bytes.subarray(0, Paths.availableDiskSpace));
    fileSystem.files.set(this.path, storedBytes);
    if (storedBytes.length < bytes.length && fileSystem.throwsWhenFull) {
      throw new Error('Le volume est saturé.');
    }
  }

  bytesSync() {
    if (!this.exists) throw new Error(`${this.path} does not exist`);
    return fileSystem.files.get(this.path).slice();
  }

  open() {
    const bytes = this.bytesSync();
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.slice(this.offset, this.offset + length);
      },
      close: () => undefined,
    };
  }

  textSync() {
    return Buffer.from(this.bytesSync()).toString();
  }

  bytes() {
    return setImmediate().then(() => this.bytesSync());
  }

  text() {
    return setImmediate().then(() => this.textSync());
  }

  async base64() {
    return Buffer.from(await this.bytes()).toString('base64');
  }

  async copy(destination: File | Directory, { overwrite = false } = {}) {
    const bytes = await this.bytes();
    const target = this.resolveTarget(destination);
    target.create({ overwrite });
    target.write(bytes);
  }

  /** Points this object at its new location, as the native class does. */
  async move(destination: File | Directory, { overwrite = false } = {}) {
    const bytes = await this.bytes();
    const target = this.resolveTarget(destination);
    target.create({ overwrite });
    this.delete();
    this.path = target.path;
    fileSystem.files.set(this.path, bytes);
  }

  resolveTarget(destination: File | Directory) {
    return destination instanceof Directory ? new File(destination, this.name) : destination;
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  appleSharedContainers: {} as Record<string, Directory>,
  get document() {
    return new Directory(DOCUMENT_URI);
  },
  get cache() {
    return new Directory(CACHE_URI);
  },
  get availableDiskSpace() {
    const sizes = [...fileSystem.files.values()].map((bytes) => bytes.length);
    return Math.max(0, fileSystem.capacity - sizes.reduce((sum, size) => sum + size, 0));
  },
};
