import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, TOUCH, TYPE } from '@/constants/theme';

export const CELL_GAP = 8;
/** The space above and below a cell's caption, together. */
const CAPTION_SPACE = 14;

export interface GridGeometry {
  columns: number;
  /** The side of a cell's square mount. */
  side: number;
  rowHeight: number;
  headingHeight: number;
}

/** The width between a screen's gutters. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right - 2 * GUTTER;
}

/** Three columns on a phone and more on a tablet, but fewer where large text needs wider captions. */
export function useGridGeometry(): GridGeometry {
  const textScale = Math.min(2, useWindowDimensions().fontScale);
  const room = useContentWidth() + CELL_GAP;
  const columns = Math.max(textScale > 1.25 ? 2 : 3, Math.floor(room / 150));
  const side = room / columns - CELL_GAP;
  return {
    columns,
    side,
    rowHeight: Math.ceil(side + TYPE.meta.lineHeight * textScale + CAPTION_SPACE),
    headingHeight: Math.max(TOUCH, Math.ceil(TYPE.cardTitle.lineHeight * textScale)),
  };
}
