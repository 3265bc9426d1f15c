import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PALETTES } from '@/constants/theme';
import { fitInside, scaleQuad, turnedSize, WHOLE_PHOTO, type Quad, type Size } from '@/core/base/geometry';
import { cropKeyOf } from '@/core/base/recipe';
import { turnQuad } from '@/core/scanning/corners';
import { canSplit } from '@/core/scanning/pieces';
import { isCropOffered } from '@/core/scanning/tidy';
import type { Draft } from '@/core/storage/local-records';
import { useRecords } from '@/hooks/pegline';

/** It lies on a dimmed photo, so it has the same colours in both themes. */
const { scrim, success } = PALETTES.dark;

/** The pieces that Tidy would crop, outlined on an import's uncropped picture. */
export function OfferedCrops({ draft, box }: { draft: Draft; box: Size }): ReactNode {
  const { id, rotation, foundQuad, foundPieces, originalWidth: width, originalHeight: height } = draft;
  const pictured = useRecords(({ pictures }) => pictures.get(id)?.cropKey === cropKeyOf(draft));
  const splits = useRecords((records) => canSplit(records, draft));
  if (!foundQuad || !isCropOffered(draft) || !pictured) return null;

  const size = fitInside(turnedSize({ width, height }, rotation), box);
  const trace = (quad: Quad): string =>
    `M${scaleQuad(turnQuad(quad, rotation), size)
      .map(({ x, y }) => `${x} ${y}`)
      .join('L')}Z`;
  const outlines = splits ? foundPieces.map(({ cropQuad }) => trace(cropQuad)).join('') : trace(foundQuad);
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg {...size}>
        <Path d={trace(WHOLE_PHOTO) + outlines} fill={scrim} fillOpacity={0.7} fillRule="evenodd" />
        <Path
          testID="outline"
          d={outlines}
          fill="none"
          stroke={success}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
