import { findEdges, type Edges } from './edges';
import { findLines, type Line } from './lines';
import { makePalette, type Palette } from './palette';
import { mapRegions, type Regions } from './regions';
import { coarsen, type SmallPhoto } from './small-photo';

export interface Axis {
  edges: Edges;
  coarse: Edges;
  lines: Line[];
}

/** All that is worked out once for a photo. */
export interface Evidence {
  small: SmallPhoto;
  /** Level, then upright. Sides count clockwise from the top, so a side's axis is `side % 2`. */
  axes: Axis[];
  palette: Palette;
  regions: Regions;
}

export function gatherEvidence(small: SmallPhoto, linesPerAxis: number): Evidence {
  'worklet';
  const blurred = coarsen(small);
  const axes = [false, true].map((upright) => {
    const edges = findEdges(small, upright);
    const coarse = findEdges(blurred, upright);
    return { edges, coarse, lines: findLines(edges, coarse, linesPerAxis) };
  });
  const palette = makePalette(small);
  return {
    small,
    axes,
    palette,
    regions: mapRegions(
      small,
      axes.map(({ edges }) => edges),
      palette,
    ),
  };
}
