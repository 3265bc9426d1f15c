import type { JSX } from 'react';
import {
  FlexWidget,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type ImageWidgetSource,
} from 'react-native-android-widget';

import { SHEETS } from '@/constants/mark';
import { GAP, RADIUS, SERIF, TYPE, type Colors } from '@/constants/theme';
import { fitInside, type Size } from '@/core/base/geometry';
import type { WidgetPiece } from '@/core/widget/feed';

export type ShownPiece = WidgetPiece & { image: ImageWidgetSource };

/** A launcher may report no size for a widget that it has only just placed. */
const SMALLEST_SIDE = 110;
/** From this shape on there is room for words beside the picture. */
const WIDE = 1.4;

const MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-52 -16 104 104">${SHEETS.rainbow
  .map(({ d, colour, stroke }) =>
    stroke
      ? `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${stroke}" stroke-linecap="round"/>`
      : `<path d="${d}" fill="${colour}"/>`,
  )
  .join('')}</svg>`;

function words(title: string, detail: string, width: number, colors: Colors): JSX.Element {
  return (
    <FlexWidget style={{ width, alignItems: 'center' }}>
      <TextWidget
        text={title}
        maxLines={3}
        truncate="END"
        style={{
          fontFamily: SERIF,
          fontSize: TYPE.body.fontSize,
          textAlign: 'center',
          color: colors.title as HexColor,
        }}
      />
      <TextWidget
        text={detail}
        style={{ fontSize: TYPE.meta.fontSize, textAlign: 'center', color: colors.secondary as HexColor }}
      />
    </FlexWidget>
  );
}

/** The widget library turns these elements into Android views itself, so no component here may use React. */
export function androidView(piece: ShownPiece | undefined, size: Size, colors: Colors): JSX.Element {
  const [width, height] = [size.width, size.height].map((side) => Math.max(side, SMALLEST_SIDE) - 2 * GAP);
  const wide = width / height >= WIDE;
  const column = wide ? width / 2 : width;
  const picture = piece && fitInside(piece, { width: column, height });
  return (
    <FlexWidget
      clickAction={piece ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={piece && { uri: piece.link }}
      accessibilityLabel={piece ? `${piece.title || 'Artwork'}, ${piece.date}` : 'Open Pegline'}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: wide ? 'row' : 'column',
        alignItems: 'center',
        justifyContent: 'center',
        flexGap: wide ? GAP : 4,
        borderRadius: RADIUS.card,
        backgroundColor: colors.inset as HexColor,
      }}
    >
      {picture ? (
        <ImageWidget
          image={piece.image}
          imageWidth={Math.ceil(picture.width)}
          imageHeight={Math.ceil(picture.height)}
        />
      ) : (
        <SvgWidget svg={MARK} style={{ width: height / 2, height: height / 2 }} />
      )}
      {piece
        ? wide && words(piece.title || 'On the line', piece.date, column - GAP, colors)
        : words('No artwork yet', 'Tap to add some', column, colors)}
    </FlexWidget>
  );
}
