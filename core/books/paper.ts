import { z } from 'zod';

import type { Size } from '../base/geometry';
import type { PaperSize } from '../storage/records';

export const PAPER_NAMES: Record<PaperSize, string> = { letter: 'Letter', a4: 'A4' };

/** Books are measured in points. */
export const INCH = 72;

export const PAPER_SIZES: Record<PaperSize, Size> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595.28, height: 841.89 },
};

export const MARGIN = 0.5 * INCH;
export const BINDING_MARGIN = 0.75 * INCH;
/** What a print service cuts off each edge. */
export const BLEED = 0.125 * INCH;

/** A bound book has two pages to each leaf. */
export const boundPageCount = (pages: number): number => pages + (pages % 2);

/** The usual thickness of a paperback, in inches. */
export const usualSpine = (pages: number): number => boundPageCount(pages) / 444 + 0.06;

const SPINE_HINT = 'Enter the width in inches, from 0 to 3.';
export const spineRule = z.number(SPINE_HINT).min(0, SPINE_HINT).max(3, SPINE_HINT);
