import type { Size } from '../pictures/geometry';
import type { Paper } from '../storage/records';

export const PAPER_NAMES: Record<Paper, string> = { letter: 'Letter', a4: 'A4' };

/** In points. */
export const PAPER_SIZES: Record<Paper, Size> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595.28, height: 841.89 },
};
