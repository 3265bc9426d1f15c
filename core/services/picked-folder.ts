export interface PickedFile {
  size(): Promise<number>;
  bytes(): Promise<Uint8Array>;
  text(): Promise<string>;
  /** Fills a new file. It is not atomic. */
  write(content: Uint8Array | string): Promise<void>;
  remove(): Promise<void>;
}

export interface Listing {
  files: Map<string, PickedFile>;
  folders: Map<string, PickedFolder>;
}

/**
 * A folder outside the app. It offers only what Android's document tree can do: there are no paths and no
 * renaming, a listing is slow, and a name that is taken must not be created again.
 */
export interface PickedFolder {
  name: string;
  list(): Promise<Listing>;
  createFolder(name: string): Promise<PickedFolder>;
  createFile(name: string): Promise<PickedFile>;
}
