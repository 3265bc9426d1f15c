import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';

/** Stands in for the few parts of expo-file-system that tests of `device/` reach, over real folders. */
export const Paths = {};

class Item {
  constructor(base, ...names) {
    this.uri = [base.uri ?? base, ...names].join('/').replace(/(?<![:/])\/\/+/g, '/');
  }
  get exists() {
    return existsSync(new URL(this.uri));
  }
  get parentDirectory() {
    return new Directory(new URL('.', this.uri).href);
  }
  delete() {
    rmSync(new URL(this.uri), { recursive: true });
  }
}

export class File extends Item {
  move({ uri }) {
    return rename(new URL(this.uri), new URL(uri));
  }
}

export class Directory extends Item {
  create() {
    mkdirSync(new URL(this.uri), { recursive: true });
  }
  list() {
    return readdirSync(new URL(this.uri)).map((name) => new File(this, name));
  }
}
