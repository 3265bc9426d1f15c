import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtPicture } from '@/components/art/art-picture';
import { Text } from '@/components/ui/text';
import { fitInside } from '@/core/base/geometry';
import { bylineOf, childOf } from '@/core/library/captions';
import { shownSize } from '@/core/pictures/shapes';
import { useRecords } from '@/hooks/pegline';

import { Fade } from './fade';
import { TRANSPORT, useHanging } from './hanging';

/** A one-line title and its byline, until the caption has been measured. */
const USUAL_CAPTION_HEIGHT = 72;

interface Props {
  id: string;
  shown: boolean;
  captioned: boolean;
  fadeMs: number;
}

/** The art takes the whole screen, but for its caption and the buttons, which must never lie over that. */
export function Slide({ id, shown, captioned, fadeMs }: Props): ReactNode {
  const { wall, sideways } = useHanging();
  const [captionHeight, setCaptionHeight] = useState(USUAL_CAPTION_HEIGHT);
  const size = useRecords((records) => shownSize(records, id));
  const caption = useRecords((records) => {
    const artwork = captioned && records.artworks.get(id);
    return artwork && { title: artwork.title, byline: bylineOf(artwork, childOf(records, artwork)) };
  });
  const isUnder = caption && !sideways;
  const box = fitInside(size ?? wall, {
    width: wall.width - (caption && sideways ? TRANSPORT.width : 0),
    height: wall.height - (isUnder ? captionHeight + TRANSPORT.height : 0),
  });
  // It hangs in the middle, and is lifted only as far as the buttons need.
  const lift = isUnder ? Math.max(0, 2 * TRANSPORT.height + box.height + captionHeight - wall.height) : 0;
  return (
    <Fade
      testID="slide"
      shown={shown}
      duration={fadeMs}
      style={[styles.slide, sideways && styles.sideways, { paddingBottom: lift }]}
    >
      <ArtPicture full flat id={id} box={box} />
      {caption && (
        <View
          testID="caption"
          onLayout={({ nativeEvent }) => setCaptionHeight(nativeEvent.layout.height)}
          style={[styles.caption, sideways ? styles.beside : styles.under]}
        >
          {!!caption.title && (
            <Text variant="sheetTitle" centred numberOfLines={sideways ? 6 : 4}>
              {caption.title}
            </Text>
          )}
          <Text variant="small" color="secondary" centred numberOfLines={3}>
            {caption.byline}
          </Text>
        </View>
      )}
    </Fade>
  );
}

const styles = StyleSheet.create({
  slide: { alignItems: 'center', justifyContent: 'center' },
  sideways: { flexDirection: 'row' },
  caption: { gap: 2, paddingHorizontal: 16 },
  under: { alignSelf: 'stretch', paddingTop: 18 },
  beside: { width: TRANSPORT.width, marginBottom: TRANSPORT.height },
});
