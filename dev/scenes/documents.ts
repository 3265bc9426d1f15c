import range from 'lodash/range';

import { box } from '../art/hand';
import { anyScale, anywhere, fill, mottle, several, stroke, within, type Area } from './brush';
import { dark, grey, ink, paint, pastel, sky, warm, type Colour } from './colours';

/** Rows of word-like zigzags. Fonts would make scenes differ from one computer to the next. */
export function write(area: Area, [left, top, width, height]: number[], size: number, colour: Colour): void {
  const { random } = area;
  const [weight, ragged] = [size * random.between(0.07, 0.2), random.pick([0.02, 0.2, 0.7])];
  for (const y of range(top, top + height - size, size * random.between(1.7, 3))) {
    const end = left + width * (1 - random.between(0, ragged));
    for (let x = left; x < end - size; x += size) {
      const to = Math.min(end, x + Math.max(size, 2.5) * random.between(2, 8));
      const word = range(x, to, size * 0.4).flatMap((at, index) => [
        at,
        y + size * ((index % 2) * 0.7 + random.between(-0.25, 0.3)),
      ]);
      stroke(area, word, colour, Math.min(weight, size < 3 ? 0.2 : 9), 0.9);
      x = to;
    }
  }
}

/** The lines or squares of an exercise book. */
export function rule(area: Area): void {
  const { random, width, height } = area;
  const [gap, colour, cover] = [
    random.between(2.5, 6),
    random.pick([sky, grey])(random),
    random.between(0.3, 1),
  ];
  for (const y of range(random.pick([1, 14]), height, gap))
    stroke(area, [0, y, width, y], colour, 0.2, cover);
  if (random.chance(0.35))
    for (const x of range(1, width, gap)) stroke(area, [x, 0, x, height], colour, 0.2, cover);
  else stroke(area, [14, 0, 14, height], warm(random), 0.3, cover);
}

function table(area: Area, [left, top, width, height]: number[], colour: Colour): void {
  const { random } = area;
  const [gap, weight] = [random.between(4, 12), random.between(0.15, 0.6)];
  const [band, banded] = [random.pick([grey, pastel, ink])(random), random.chance(0.4)];
  range(top, top + height - gap, gap).forEach((y, row) => {
    if (banded && row % 2 === 0) fill(area, box(left, y, width, gap), band, 0.7);
    stroke(area, [left, y, left + width, y], colour, weight);
  });
  for (const x of several(random, 1, 6).map(() => left + random.between(0, width)))
    stroke(area, [x, top, x, top + height], colour, weight);
  stroke(area, [...box(left, top, width, height), left, top], colour, weight);
}

/** A letter, form, worksheet or receipt. */
export function printPage(area: Area): void {
  const { random, width, height } = area;
  const [margin, colour] = [random.between(3, 15), random.pick([dark, dark, dark, grey, ink])(random)];
  if (random.chance(0.2)) rule(area);
  const end = (height - margin) * random.pick([1, 1, 1, 0.6, 0.3]);
  for (let top = margin; top < end - 8; top += random.between(1, 8)) {
    const block = [margin, top, width - 2 * margin, Math.min(end - top, anyScale(random, 12, 160))];
    if (random.chance(0.3)) table(area, block, colour);
    if (random.chance(0.15)) {
      const picture = box(margin, top, block[2] * random.pick([1, 0.5, 0.3]), block[3]);
      fill(area, picture, paint(random));
      within(area, picture, () => mottle(area, paint(random), { cover: 1, size: 120, hardness: 2 }));
    } else write(area, block, anyScale(random, 1.3, 5), colour);
    top += block[3];
  }
}

/** A card, ticket or leaflet, printed in colour to its edges. */
export function printCard(area: Area): void {
  const { random, width, height } = area;
  mottle(area, paint(random), { cover: random.between(0, 0.7), size: anyScale(random, 40, 500) });
  if (random.chance(0.6))
    fill(area, box(-2, random.pick([-2, 10, height - 18]), width + 4, 21), paint(random));
  fill(area, box(...anywhere(area, 0.1), random.between(15, 40), random.between(15, 45)), paint(random));
  write(area, [random.between(6, 40), 20, width * 0.6, height - 28], random.between(3, 7), ink(random));
}
