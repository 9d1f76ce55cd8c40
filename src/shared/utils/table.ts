const SHARDS = 1021;

function shardOf(key: string): number {
  let hash = 0;
  for (let at = Math.max(0, key.length - 8); at < key.length; at += 1) {
    hash = hash * 11 + key.charCodeAt(at);
  }
  return hash % SHARDS;
}

/** An immutable map in shards, so that a change copies one small shard and not every entry. */
export class Table<T> {
  protected shards: (Map<string, T> | undefined)[];

  constructor(shards: (Map<string, T> | undefined)[] = new Array(SHARDS).fill(undefined)) {
    this.shards = shards;
  }

  get(key: string): T | undefined {
    return this.shards[shardOf(key)]?.get(key);
  }

  values(): T[] {
    const all: T[] = [];
    for (const shard of this.shards) shard?.forEach(value => all.push(value));
    return all;
  }

  edit(): TableEdit<T> {
    return new TableEdit(this, this.shards);
  }
}

/** A run of changes to a table, which copies each shard and each value once. */
export class TableEdit<T> extends Table<T> {
  private readonly base: Table<T>;
  private readonly copies = new Set<unknown>();

  constructor(base: Table<T>, shards: (Map<string, T> | undefined)[]) {
    super(shards);
    this.base = base;
  }

  set(key: string, value: T): void {
    if (this.copies.size === 0) this.shards = this.shards.slice();
    const index = shardOf(key);
    let shard = this.shards[index];
    if (!shard || !this.copies.has(shard)) {
      shard = new Map(shard);
      this.shards[index] = shard;
      this.copies.add(shard);
    }
    shard.set(key, value);
  }

  /** The value at a key, as a copy that this run may change in place. */
  own(key: string, copy: (value: T | undefined) => T): T {
    const current = this.get(key);
    if (current !== undefined && this.copies.has(current)) return current;
    const value = copy(current);
    this.set(key, value);
    this.copies.add(value);
    return value;
  }

  /** The changed table, or the very same one when nothing changed. */
  done(): Table<T> {
    return this.copies.size === 0 ? this.base : new Table(this.shards);
  }
}
