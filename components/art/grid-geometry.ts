import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, TOUCH, TYPE } from '@/constants/theme';

export const CELL_GAP = 8;
/** The space above and below a cell's caption, together. */
const CAPTION_SPACE = 10;
/** The wall's art reaches nearer to the screen's edges than text does. */
export const WALL_GUTTER = 12;

export interface GridGeometry {
  columns: number;
  /** The side of a cell's square mount. */
  side: number;
  rowHeight: number;
  headingHeight: number;
  captionHeight: number;
  wallWidth: number;
  /** The height that the wall's rows come nearest to. */
  usualHeight: number;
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
  const captionHeight = TYPE.meta.lineHeight * textScale + CAPTION_SPACE;
  const wallWidth = room - CELL_GAP + 2 * (GUTTER - WALL_GUTTER);
  return {
    captionHeight,
    wallWidth,
    usualHeight: (120 + wallWidth / 7) * Math.max(1, textScale * 0.8),
    columns,
    side,
    rowHeight: Math.ceil(side + captionHeight),
    headingHeight: Math.max(TOUCH, Math.ceil(TYPE.cardTitle.lineHeight * textScale)),
  };
}
