import { UserError } from '../../base/errors';
import { CancelledError, throwIfCancelled } from '../../base/work';
import type { Printer } from '../../services';
import { pagesToHtml, sheetFor, type Sheets } from '../html';

const PATIENCE_MS = 90_000;

/** Prints the pages' text. A phone's printer can't be stopped and may never answer, so we stop waiting for it. */
export function printText(printer: Printer, sheets: Sheets, signal?: AbortSignal): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    const printing = printer.print(pagesToHtml(sheets), sheetFor(sheets));
    const stopWaiting = (): void => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', stopWaiting);
      reject(
        signal?.aborted
          ? new CancelledError()
          : new UserError('This device took too long to print the pages. Please try again.'),
      );
    };
    const timer = setTimeout(stopWaiting, PATIENCE_MS);
    signal?.addEventListener('abort', stopWaiting);
    printing.then(resolve, reject).finally(stopWaiting);
  });
}
