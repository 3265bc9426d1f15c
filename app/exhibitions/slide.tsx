import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Size } from '@/core/base/geometry';
import { bylineOf, childOf } from '@/core/library/captions';
import { useRecords } from '@/hooks/pegline';

import { Fade } from './fade';
import { FramedArt } from './framed-art';

/** A one-line title and its byline, until the caption has been measured. */
const USUAL_CAPTION_HEIGHT = 76;

interface Props {
  id: string;
  room: Size;
  shown: boolean;
  captioned: boolean;
  fadeMs: number;
}

export function Slide({ id, room, shown, captioned, fadeMs }: Props): ReactNode {
  const [captionHeight, setCaptionHeight] = useState(USUAL_CAPTION_HEIGHT);
  const caption = useRecords((records) => {
    const artwork = captioned && records.artworks.get(id);
    return artwork && { title: artwork.title, byline: bylineOf(artwork, childOf(records, artwork)) };
  });
  const height = Math.max(room.height / 2, room.height - (caption ? captionHeight : 0));
  return (
    <Fade testID="slide" shown={shown} duration={fadeMs} style={styles.slide}>
      <FramedArt full id={id} room={{ width: room.width, height }} />
      {caption && (
        <View
          onLayout={({ nativeEvent }) => setCaptionHeight(nativeEvent.layout.height)}
          style={[styles.caption, { width: room.width }]}
        >
          {!!caption.title && (
            <Text variant="sheetTitle" centred numberOfLines={3}>
              {caption.title}
            </Text>
          )}
          <Text variant="small" color="secondary" centred>
            {caption.byline}
          </Text>
        </View>
      )}
    </Fade>
  );
}

const styles = StyleSheet.create({
  slide: { alignItems: 'center', justifyContent: 'center' },
  caption: { gap: 2, paddingTop: 22 },
});
