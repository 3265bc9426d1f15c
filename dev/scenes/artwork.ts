import range from 'lodash/range';

import { box } from '../art/hand';
import {
  anyScale,
  anySide,
  anywhere,
  blob,
  fill,
  fromSide,
  miniature,
  part,
  raise,
  roughen,
  several,
  stroke,
  within,
  type Area,
} from './brush';
import { dark, grey, ink, paint } from './colours';
import { paintShape, paintThings, pattern, type Style } from './marks';
import { drawing, lineDrawing, painting, stillLife } from './styles';

function panel(area: Area, place: number[]): void {
  const { random } = area;
  part(area, place, random.between(-0.012, 0.012), (inner) => {
    const outline = roughen(
      random,
      box(0, 0, inner.width, inner.height),
      anyScale(random, 0.1, 2),
      anyScale(random, 0.05, 0.7),
    );
    const painted = random.chance(0.6);
    within(inner, outline, () => (painted ? painting : drawing)(inner));
    if (!painted || random.chance(0.3))
      stroke(inner, outline, random.pick([dark, ink])(random), anyScale(random, 0.25, 2.5));
  });
}

/** A picture inside a margin, which may be decorated. The margin belongs to the sheet. */
export const bordered: Style = (area) => {
  const { random, width, height } = area;
  const margin = anyScale(random, 1.2, 15);
  if (random.chance(0.3)) {
    if (random.chance(0.6))
      stroke(area, roughen(random, box(0, 0, width, height), 0.6, 0.3), paint(random), 2 * margin);
    const beads = [ink(random), paint(random)];
    for (const side of range(4))
      fromSide(area, side, (turned) => {
        for (const x of range(0, turned.width, margin * 0.6 + 2))
          fill(turned, blob(random, x, margin / 2, margin / 3), random.pick(beads));
      });
  }
  const unevenness = random.pick([0.1, 0.3, 0.3, 0.8]);
  const [left, top, right, bottom] = range(4).map(
    () => margin * (1 + random.between(-unevenness, unevenness)),
  );
  panel(area, [left, top, width - left - right, height - top - bottom]);
};

/** Rows of panels, with gutters between them. */
export const comic: Style = (area) => {
  const { random, width, height } = area;
  const [margin, gutter] = [
    random.between(3, 10),
    random.pick([0, random.between(1.5, 7), random.between(1.5, 7)]),
  ];
  const [pen, weight, wobble] = [
    random.pick([dark, dark, grey, ink])(random),
    anyScale(random, 0.25, 1.3),
    anyScale(random, 0.05, 1.2),
  ];
  const [rows, painted] = [random.pick([1, 2, 2, 3]), random.pick([0, 0.5, 1])];
  const down = (height - 2 * margin + gutter) / rows;
  for (const row of range(rows)) {
    const columns = random.pick(rows === 1 ? [2, 3] : [1, 2, 2, 3]);
    const across = (width - 2 * margin + gutter) / columns;
    for (const column of range(columns))
      miniature(
        area,
        [margin + column * across, margin + row * down, across - gutter, down - gutter],
        0,
        (cell) => {
          const outline = roughen(random, box(0, 0, cell.width, cell.height), 2 * wobble);
          within(cell, outline, () => (random.chance(painted) ? stillLife : lineDrawing)(cell));
          stroke(cell, outline, pen, 2.5 * weight);
        },
      );
  }
};

/** Squares of coloured paper and cuttings, stuck over a drawing and over each other. */
export const cuttings: Style = (area) => {
  const { random } = area;
  const slant = random.pick([0.05, 0.3, 1]);
  lineDrawing(area);
  for (const [x, y] of several(random, 3, 12).map(() => anywhere(area, 0.22))) {
    const [across, down] = [random.between(16, 46), random.between(16, 46)];
    part(area, [x - across / 2, y - down / 2, across, down], random.between(-slant, slant), (cutting) => {
      const outline = roughen(
        random,
        box(0, 0, across, down).map((value) => value + random.between(-1.5, 1.5)),
        0.6,
      );
      raise(cutting, outline, paint(random), 0.8);
      if (random.chance(0.4)) pattern(cutting, outline);
    });
  }
  if (random.chance(0.5)) lineDrawing(area);
};

/** One big drawn box, or two panels. */
export const boxed: Style = (area) => {
  const { random, width, height } = area;
  if (random.chance(0.3))
    return fromSide(area, anySide(random), (turned) => {
      const split = turned.height * random.between(0.3, 0.7);
      panel(turned, [4, 4, turned.width - 8, split - 5]);
      panel(turned, [4, split + 1, turned.width - 8, turned.height - split - 5]);
    });
  const [across, down] = [width * random.between(0.35, 0.85), height * random.between(0.35, 0.85)];
  const place = [
    (width - across) * random.between(0.2, 0.8),
    (height - down) * random.between(0.2, 0.8),
    across,
    down,
  ];
  random.pick([lineDrawing, lineDrawing, paintThings, stillLife])(area);
  part(area, place, random.between(-0.08, 0.08), (inner) => {
    const corners = box(0, 0, across, down).map((value) => value + random.between(-3, 3));
    const outline = roughen(random, corners, anyScale(random, 0.6, 4), 0.4);
    if (random.chance(0.5)) paintShape(inner, outline, paint(random));
    stroke(inner, outline, ink(random), anyScale(random, 0.3, 4));
    lineDrawing(inner);
  });
};

export const anyArt: Style = (area) =>
  area.random.pick([
    painting,
    painting,
    painting,
    painting,
    drawing,
    drawing,
    drawing,
    drawing,
    bordered,
    bordered,
    boxed,
  ])(area);
