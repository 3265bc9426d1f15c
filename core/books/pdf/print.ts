import { withDeadline } from '../../base/deadline';
import { UserError } from '../../base/errors';
import type { Printer } from '../../services';
import { pagesToHtml, sheetFor, type Sheets } from '../html';

const PATIENCE_MS = 90_000;

const late = (): UserError =>
  new UserError('This device took too long to print the pages. Please try again.');

/** Prints the pages' text. A phone's printer can't be stopped and may never answer, so we stop waiting for it. */
export const printText = (printer: Printer, sheets: Sheets, signal?: AbortSignal): Promise<Uint8Array> =>
  withDeadline({ ms: PATIENCE_MS, signal, late }, () => printer.print(pagesToHtml(sheets), sheetFor(sheets)));
