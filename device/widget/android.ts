import { File } from 'expo-file-system';
import mapValues from 'lodash/mapValues';
import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandler,
} from 'react-native-android-widget';

import { PALETTES } from '@/constants/theme';
import { FEED_FILE, pieceAt, type WidgetPiece } from '@/core/widget/feed';

import { androidView, type ShownPiece } from './android-view';
import { widgetFolder } from './folder';

/** As named in `app.config.ts`. */
const WIDGET_NAMES = ['ArtSmall', 'ArtMedium'];

async function currentPiece(): Promise<ShownPiece | undefined> {
  const piece = pieceAt(
    JSON.parse(await new File(widgetFolder(), FEED_FILE).text()) as WidgetPiece[],
    Date.now(),
  );
  return (
    piece && {
      ...piece,
      image: `data:image/jpeg;base64,${await new File(widgetFolder(), piece.file).base64()}`,
    }
  );
}

async function render(size: WidgetInfo): Promise<WidgetRepresentation> {
  // There is no feed until the app has been opened once.
  const piece = await currentPiece().catch(() => undefined);
  return mapValues(PALETTES, (colors) => androidView(piece, size, colors));
}

/** Android calls it, with the app closed too, when a widget is added or resized and as the hours pass. */
export const androidWidgetTask: WidgetTaskHandler = async ({ widgetInfo, renderWidget }) =>
  renderWidget(await render(widgetInfo));

export async function redrawAndroidWidgets(): Promise<void> {
  for (const widgetName of WIDGET_NAMES) await requestWidgetUpdate({ widgetName, renderWidget: render });
}
