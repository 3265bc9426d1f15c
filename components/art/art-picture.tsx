import { Image } from 'expo-image';
import noop from 'lodash/noop';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOW } from '@/constants/theme';
import { fitInside, turned, turnedSize, type Size } from '@/core/base/geometry';
import { recipeOf } from '@/core/pictures/picture-maker';
import type { Picture } from '@/core/storage/local-records';
import { usePegline, useRecords } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

interface Props {
  /** An artwork's or a draft's. */
  id: string;
  /** The room it has. The picture is centred in it, whole. */
  box: Size;
  /** The 3000 px picture in place of the thumbnail. */
  full?: boolean;
  /** Leaves out the shadow that lifts it off its mount. */
  flat?: boolean;
  /** Keeps all its pixels, where a phone would otherwise decode only enough to fill the box. */
  zoomable?: boolean;
}

/**
 * A piece's picture, already turned while its file still awaits the rewrite. The old file stays on screen
 * until the new one has loaded, so the switch can't be seen. The control around it supplies the label.
 */
export function ArtPicture({ id, box, full, flat, zoomable }: Props): ReactNode {
  const { pictureMaker } = usePegline();
  const { files } = useServices();
  const { picture, rotation } = useRecords((records) => ({
    picture: records.pictures.get(id),
    rotation: (recipeOf(records, id) ?? records.pictures.get(id))?.rotation ?? 0,
  }));
  const [loaded, setLoaded] = useState<Picture>();
  const outgoing = loaded?.id === id && loaded.imagePath !== picture?.imagePath ? [loaded] : [];

  return (
    <View aria-hidden style={[styles.box, { width: box.width, height: box.height }]}>
      {picture &&
        [...outgoing, picture].map((layer) => {
          const turn = turned(rotation, -layer.rotation);
          const size = fitInside(layer, turnedSize(box, turn));
          return (
            <View
              key={layer.imagePath}
              style={[styles.layer, !flat && styles.lifted, size, { transform: [{ rotate: `${turn}deg` }] }]}
            >
              <Image
                source={files.uri(full ? layer.imagePath : layer.thumbPath)}
                placeholder={full ? { uri: files.uri(layer.thumbPath) } : undefined}
                placeholderContentFit="cover"
                allowDownscaling={!zoomable}
                enforceEarlyResizing={!zoomable}
                cachePolicy="memory"
                accessibilityLabel=""
                onLoad={() => setLoaded(layer)}
                onError={() => pictureMaker.repair(id).catch(noop)}
                style={StyleSheet.absoluteFill}
              />
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute' },
  lifted: { boxShadow: SHADOW.paper },
});
