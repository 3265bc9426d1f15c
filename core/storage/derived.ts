import type { Snapshot } from './snapshot';

/** A query that runs again only when one of the tables it names has changed, so its result is stable. */
export function derived<T extends keyof Snapshot, Result>(
  tables: T[],
  compute: (snapshot: Pick<Snapshot, T>) => Result,
): (snapshot: Pick<Snapshot, T>) => Result {
  let last: { inputs: unknown[]; result: Result } | undefined;
  return (snapshot) => {
    const inputs = tables.map((table) => snapshot[table]);
    if (!last?.inputs.every((input, index) => input === inputs[index]))
      last = { inputs, result: compute(snapshot) };
    return last.result;
  };
}
