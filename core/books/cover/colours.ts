import type { CoverColour } from '../../storage/records';
import type { BookContents } from '../contents';
import { INK, mixed } from '../page';

export interface Palette {
  ground: string;
  ink: string;
  /** For rules and cords. */
  ornament: string;
  /** A pale ground for the inside pages that echo the cover. */
  wash: string;
}

const LINEN = '#F7F2EA';
const NO_CHILD = '#B98F72';

const pale = (ground: string, ornament: string): Palette => ({
  ground,
  ornament,
  ink: INK.title,
  wash: mixed(INK.paper, ground, 0.6),
});

const deep = (ground: string, ornament: string): Palette => ({
  ground,
  ornament,
  ink: '#FFF9EF',
  wash: mixed(LINEN, ground, 0.1),
});

export const COVER_COLOURS: Record<CoverColour, Palette> = {
  linen: pale('#EFE6D8', '#92634E'),
  rose: pale('#EDCFC6', '#A2604F'),
  sunflower: pale('#F4D77F', '#96651F'),
  sage: pale('#C9D6BF', '#5A7350'),
  sky: pale('#C6DCE8', '#48728C'),
  brick: deep('#A04A35', '#F2CFA8'),
  forest: deep('#2E4D40', '#DCC48E'),
  navy: deep('#25355A', '#E3C27E'),
  plum: deep('#573350', '#EBC3B0'),
};

/** Until another is chosen, a cover takes the crayon colour of the child whose piece it shows. */
export function paletteOf({ book, coverPiece }: Pick<BookContents, 'book' | 'coverPiece'>): Palette {
  if (book.coverColour) return COVER_COLOURS[book.coverColour];
  const crayon = coverPiece?.child?.colour ?? NO_CHILD;
  return pale(mixed(LINEN, crayon, 0.2), mixed(crayon, INK.title, 0.3));
}
