/** An error whose message is written for the person holding the phone. */
export class UserError extends Error {}

export class NoSpaceError extends UserError {
  constructor() {
    super('Not enough space. Free up some storage on this device, then try again.');
  }
}

// How SQLite, iOS, Android and browsers each word a full disk.
const FULL_DISK = /ENOSPC|SQLITE_FULL|disk is full|no space left|out of space|enough space|QuotaExceeded/i;

export function isOutOfSpace(error: unknown): boolean {
  return error instanceof UserError ? error instanceof NoSpaceError : FULL_DISK.test(String(error));
}

export function messageOf(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (isOutOfSpace(error)) return new NoSpaceError().message;
  return `That didn’t work. Please try again. (${error instanceof Error ? error.message : String(error)})`;
}
