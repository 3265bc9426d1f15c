import type { Point, Size } from '../../base/geometry';
import { around, type Cord, type Page, type Placed } from '../page';

const WOOD = { light: '#E0BC8A', shade: '#B58B57', spring: '#77706A' };

/** The point of a cord at `x`, and its slope there in degrees. */
function onCord({ from, to, sag }: Cord, x: number): Point & { slope: number } {
  const span = to.x - from.x;
  const along = (x - from.x) / span;
  const rise = (to.y - from.y + 4 * sag * (1 - 2 * along)) / span;
  return {
    x,
    y: from.y + (to.y - from.y) * along + 4 * sag * along * (1 - along),
    slope: (Math.atan(rise) * 180) / Math.PI,
  };
}

export interface Pegging {
  /** Where the middle of the sheet's top edge is. */
  x: number;
  pegLength: number;
  /** Degrees by which it hangs askew. */
  askew: number;
}

/** Pegs a sheet to a cord, and returns where the sheet hangs. The caller draws it. */
export function peg(page: Page, cord: Cord, sheet: Size, { x, pegLength, askew }: Pegging): Placed {
  const { y, slope } = onCord(cord, x);
  const tilt = slope * 0.6 + askew;
  const angle = (tilt * Math.PI) / 180;
  const below = (distance: number, size: Size): Placed => ({
    box: around({ x: x - distance * Math.sin(angle), y: y + distance * Math.cos(angle) }, size),
    tilt,
  });
  const part = (down: number, width: number, height: number): Placed =>
    below(down * pegLength, { width: width * pegLength, height: height * pegLength });
  page.pegs.push(
    { ...part(-0.12, 0.3, 1), colour: WOOD.shade },
    { ...part(-0.12, 0.24, 0.95), colour: WOOD.light },
    { ...part(-0.14, 0.34, 0.06), colour: WOOD.spring },
  );
  return below(pegLength * 0.1 + sheet.height / 2, sheet);
}
