import { findEdges, type Edges } from './edges';
import { findLines, type Line } from './lines';
import { makePalette, type Palette } from './palette';
import { coarsen, type Plate } from './plate';
import { mapRegions, type Regions } from './regions';

export interface Axis {
  edges: Edges;
  coarse: Edges;
  lines: Line[];
}

/** All that is worked out once for a photo. */
export interface Evidence {
  plate: Plate;
  /** Level, then upright. Sides count clockwise from the top, so a side's axis is `side % 2`. */
  axes: Axis[];
  palette: Palette;
  regions: Regions;
}

export function gatherEvidence(plate: Plate, linesPerAxis: number): Evidence {
  'worklet';
  const blurred = coarsen(plate);
  const axes = [false, true].map((upright) => {
    const edges = findEdges(plate, upright);
    const coarse = findEdges(blurred, upright);
    return { edges, coarse, lines: findLines(edges, coarse, linesPerAxis) };
  });
  const palette = makePalette(plate);
  return {
    plate,
    axes,
    palette,
    regions: mapRegions(
      plate,
      axes.map(({ edges }) => edges),
      palette,
    ),
  };
}
