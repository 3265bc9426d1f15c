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

/** All but the lines, which tracking does without. */
export function gatherEvidence(small: SmallPhoto): Evidence {
  'worklet';
  const blurred = coarsen(small);
  const axes = [false, true].map((upright) => ({
    edges: findEdges(small, upright),
    coarse: findEdges(blurred, upright),
    lines: [],
  }));
  const palette = makePalette(small);
  return {
    small,
    axes,
    palette,
    regions: mapRegions(
      small,
      blurred,
      axes.map(({ edges }) => edges),
      palette,
    ),
  };
}

export function withLines(evidence: Evidence, linesPerAxis: number): Evidence {
  'worklet';
  const axes = evidence.axes.map(({ edges, coarse }) => ({
    edges,
    coarse,
    lines: findLines(edges, coarse, linesPerAxis),
  }));
  return { ...evidence, axes };
}
