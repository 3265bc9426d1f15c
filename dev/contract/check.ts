import isEqual from 'lodash/isEqual';

import type { SkiaApi } from '@/core/pixels/skia';
import type { CoreServices } from '@/core/services';
import type { Take } from '@/core/voice/take';
import type { CameraHandle, CaptureServices } from '@/hooks/capture-services';

/** The checks erase this database, so it must never be the library's. */
export const CHECKS_DATABASE = 'checks.db';

/** What is checked. A check is skipped where the part that it needs is absent. */
export interface Subject {
  services: CoreServices;
  /** For looking at pictures. */
  skia(): Promise<SkiaApi>;
  /** Only phones read HEIC and know their own id. */
  isPhone?: boolean;
  pickPhotos?: CaptureServices['pickPhotos'];
  withCamera?<Result>(work: (camera: CameraHandle) => Promise<Result>): Promise<Result>;
  sound?: {
    record(ms: number): Promise<Take>;
    /** Resolves at its end, with its length in milliseconds. */
    play(uri: string): Promise<number>;
  };
}

export interface Check {
  name: string;
  /** What the person must do. Such a check runs only when it is tapped. */
  asks?: string;
  /** Throws if the contract is broken. It may return something that it measured. */
  run(subject: Subject): Promise<string | void>;
}

export class Skipped extends Error {}

export function needed<Part>(part: Part | undefined | null | false, reason: string): Part {
  if (!part) throw new Skipped(reason);
  return part;
}

export function must(holds: boolean, otherwise: string): void {
  if (!holds) throw new Error(otherwise);
}

export const mustEqual = (what: string, actual: unknown, expected: unknown): void =>
  must(isEqual(actual, expected), `${what}: ${JSON.stringify(actual)}, not ${JSON.stringify(expected)}.`);

export const mustMatchBytes = (what: string, actual: Uint8Array, expected: Uint8Array): void =>
  must(
    actual.length === expected.length && actual.every((byte, at) => byte === expected[at]),
    `${what} came back changed.`,
  );

export const someBytes = (length: number): Uint8Array => new Uint8Array(length).map((_, at) => at % 251);

/** Text that breaks careless quoting and encoding. */
export const AWKWARD = "Zoë’s 100% #1 & 'ひな' 🦕";
