import { turnedSize, type Size } from '../base/geometry';
import type { Book, PaperSize } from '../storage/records';

export const PAPER_NAMES: Record<PaperSize, string> = { letter: 'Letter', a4: 'A4' };

/** Books are measured in points. */
export const INCH = 72;
export const MARGIN = 0.5 * INCH;

export const PAPER_SIZES: Record<PaperSize, Size> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595.28, height: 841.89 },
};

export type Sheet = Pick<Book, 'paper' | 'landscape'>;

export const pageSizeOf = ({ paper, landscape }: Sheet): Size =>
  turnedSize(PAPER_SIZES[paper], landscape ? 90 : 0);

/** Lengths in points, in the unit that goes with the paper: "0.5 in", "210 × 297 mm". */
export function lengthOn(paper: PaperSize, ...lengths: number[]): string {
  const inches = lengths.map((length) => length / INCH);
  return paper === 'letter'
    ? `${inches.join(' × ')} in`
    : `${inches.map((each) => Math.round(each * 25.4)).join(' × ')} mm`;
}

export function measuresOf(sheet: Sheet): string {
  const { width, height } = pageSizeOf(sheet);
  return lengthOn(sheet.paper, width, height);
}
