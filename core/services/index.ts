import type { PixelRunner } from '../pixels/jobs';
import type { Billing } from './billing';
import type { PickedFolder } from './picked-folder';
import type { SyncStore } from './sync-store';

export type SqlValue = string | number | null;

/** One SQLite connection. The store is its only user, and sends one statement at a time. */
export interface Database {
  exec(sql: string): Promise<void>;
  run(sql: string, values: SqlValue[]): Promise<void>;
  all<Row>(sql: string): Promise<Row[]>;
  /** Closes a damaged database and moves it, with its log, to a path in the document folder. */
  moveTo(path: string): Promise<void>;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The app's document folder. Paths are relative (`folder/name`), since iOS moves the folder on update. */
export interface FileStore {
  /** An address that image views, players and the share sheet can open. Never store it. */
  uri(path: string): string;
  read(path: string): Promise<Uint8Array>;
  /** Starts an empty file, and its folder if need be. Writes are not atomic. */
  create(path: string): Promise<FileWriter>;
  /** Takes over a file that the camera, picker or recorder left outside the folder. */
  adopt(uri: string, path: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Does nothing if the file is absent. */
  remove(path: string): Promise<void>;
  /** Null if the file is absent. */
  size(path: string): Promise<number | null>;
  /** The names of the files in a folder; none if it is absent. */
  list(folder: string): Promise<string[]>;
  folderSize(folder: string): Promise<number>;
  /** Null where the system can't tell. */
  freeSpace(): Promise<number | null>;
}

/** Small settings. AsyncStorage fits as it is. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** The system's picture decoder, which reads what Skia can't (HEIC) and can decode at a bounded size. */
export interface Decoder {
  /** The picture at `path`, in a format that Skia reads. It need not be larger than `longSide`. */
  decode(path: string, options: { longSide: number; keepTransparency: boolean }): Promise<Uint8Array>;
}

export interface Printer {
  /** Prints HTML to PDF bytes, on pages of the given size in points. */
  print(html: string, page: { width: number; height: number }): Promise<Uint8Array>;
}

/** What `core/` needs from an entry point. Screens need more: see `hooks/services.ts`. */
export interface CoreServices {
  openDatabase(): Promise<Database>;
  files: FileStore;
  keyValues: KeyValueStore;
  newId(): string;
  /** Tells this phone from any other, and is in no backup. Null if the system can't say just now. */
  phoneId?(): Promise<string | null>;
  now(): number;
  sha256(bytes: Uint8Array): Promise<ArrayBuffer>;
  decoder: Decoder;
  pixels: PixelRunner;
  printer: Printer;
  /** Asks the user for a folder outside the app. Null if they back out. */
  pickFolder(): Promise<PickedFolder | null>;
  /** Absent in a build whose publisher has plugged in no store. */
  billing?: Billing;
  /** Absent where the platform has no private cloud. */
  syncStore?: SyncStore;
}
