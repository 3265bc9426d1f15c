import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtPicture } from '@/components/art/art-picture';
import { PALETTES, SHADOW } from '@/constants/theme';
import { fitInside, type Size } from '@/core/base/geometry';
import { shownSize } from '@/core/pictures/shapes';
import { useRecords } from '@/hooks/pegline';

interface Props {
  id: string;
  /** The most room that the frame may take. */
  room: Size;
}

/** A piece, whole, in a mat and a thin wooden frame of its own shape. */
export function FramedArt({ id, room }: Props): ReactNode {
  const shape = useRecords((records) => shownSize(records, id));
  if (!shape) return null;

  const side = Math.min(room.width, room.height);
  const wood = Math.max(2, Math.round(side * 0.01));
  const mat = Math.max(4, Math.round(side * 0.03));
  const edges = 2 * (wood + mat);
  const box = fitInside(shape, { width: room.width - edges, height: room.height - edges });
  return (
    <View style={[styles.frame, { borderWidth: wood, padding: mat }]}>
      <ArtPicture id={id} box={box} />
    </View>
  );
}

// A frame is an object on the wall, so it keeps its colours in the dark.
const styles = StyleSheet.create({
  frame: {
    borderColor: PALETTES.light.outline,
    backgroundColor: PALETTES.light.page,
    boxShadow: SHADOW.paper,
  },
});
