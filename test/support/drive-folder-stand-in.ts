export interface StoredFile {
  id: string;
  name: string;
  content: Buffer;
}

interface Indexed {
  id: string;
  name: string;
  /** In listings served, when the file starts and stops being shown. */
  from: number;
  until: number;
}

/** One account's hidden folder. What is asked by id is exact, but its listings come from an index that lags. */
export class HiddenFolder {
  readonly files = new Map<string, StoredFile>();
  private readonly byName = new Map<string, Indexed[]>();
  private listings = 0;

  /** `lag` is the number of listings that miss the change. */
  add(file: StoredFile, lag: number = 0): void {
    const { id, name } = file;
    this.files.set(id, file);
    const shown = this.byName.get(name)?.filter(({ until }) => until > this.listings) ?? [];
    this.byName.set(name, [...shown, { id, name, from: this.listings + lag, until: Infinity }]);
  }

  remove({ id, name }: StoredFile, lag: number = 0): void {
    this.files.delete(id);
    for (const entry of this.byName.get(name) ?? []) if (entry.id === id) entry.until = this.listings + lag;
  }

  catchUp(): void {
    this.byName.clear();
    for (const file of this.files.values()) this.add(file);
  }

  /** The newest first, which is the order least kind to a reader. */
  list(names: string[] = [...this.byName.keys()]): { id: string; name: string }[] {
    const now = this.listings++;
    return names
      .flatMap((name) => this.byName.get(name) ?? [])
      .flatMap(({ id, name, from, until }) => (from <= now && now < until ? { id, name } : []))
      .reverse();
  }
}
