import { expect } from 'vitest';

import type { CoreServices } from '@/core/services';

import { expectWhole, openLibrary } from './library';

/** `kill`: nothing works from that step on. `full`: nothing more can be stored. `hiccup`: that one step fails. */
export const FAULTS = ['kill', 'full', 'hiccup'] as const;
type Fault = (typeof FAULTS)[number];

/** Services on which the Nth write after `arm(N)` meets the fault. */
export function faultyDisk(fault: Fault) {
  let stepsLeft = Infinity;
  let struck = false;

  function step(needsSpace: boolean) {
    if (fault === 'full' && !needsSpace) return;
    const due = stepsLeft-- === 0;
    struck ||= due;
    if (fault === 'hiccup' ? due : struck)
      throw new Error(fault === 'full' ? 'ENOSPC: no space left on device' : fault);
  }

  const guarded =
    (call, needsSpace = true) =>
    async (...args) => {
      step(needsSpace);
      return call(...args);
    };

  const wrap = ({ files, keyValues, openDatabase }: CoreServices): Partial<CoreServices> => ({
    keyValues: { ...keyValues, setItem: guarded(keyValues.setItem) },
    files: {
      ...files,
      adopt: guarded(files.adopt),
      move: guarded(files.move, false),
      remove: guarded(files.remove, false),
      create: guarded(async (path) => {
        const writer = await files.create(path);
        let first = true;
        return {
          close: writer.close,
          // The fault strikes in the middle of a file's first write.
          async append(bytes) {
            await writer.append(bytes.subarray(0, bytes.length >> 1));
            if (first || struck) step(true);
            first = false;
            await writer.append(bytes.subarray(bytes.length >> 1));
          },
        };
      }),
    },
    async openDatabase() {
      const database = await openDatabase();
      const commit = guarded(database.exec);
      return {
        ...database,
        run: guarded(database.run),
        exec: (sql) => (sql === 'COMMIT' ? commit(sql) : database.exec(sql)),
      };
    },
  });

  return { wrap, arm: (steps: number) => void (stepsLeft = steps), struck: () => struck };
}

type Library = Awaited<ReturnType<typeof openLibrary>>;

interface Trial<Prepared> {
  library?: Parameters<typeof openLibrary>[0];
  prepare?: (library: Library) => Promise<Prepared>;
  act: (library: Library, prepared: Prepared) => Promise<unknown>;
  /** Called on the reopened library, which is already known to be whole. `error` is null if `act` succeeded. */
  check: (library: Library, outcome: { error: unknown; prepared: Prepared }) => unknown;
}

/** Does `act` once for each of its writes, with the fault at that write, and reopens the library each time. */
export async function atEveryStep<Prepared>(
  fault: Fault,
  { library: options, prepare, act, check }: Trial<Prepared>,
) {
  for (let steps = 0; ; steps++) {
    const disk = faultyDisk(fault);
    const library = await openLibrary({
      ...options,
      wrap: (real) => ({ ...options?.wrap?.(real), ...disk.wrap(real) }),
    });
    const prepared = await prepare?.(library);
    disk.arm(steps);
    const error = await act(library, prepared).then(
      () => null,
      (reason) => reason,
    );
    const reopened = await library.reopen();
    await expectWhole(reopened.pegline, reopened.pegline.recovery.strays.getState());
    await check(reopened, { error, prepared });
    await reopened.close();
    if (disk.struck()) continue;
    expect(error).toBeNull();
    expect(steps).toBeGreaterThan(0);
    return;
  }
}
