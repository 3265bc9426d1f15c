import { createCanvas } from '@napi-rs/canvas';
import range from 'lodash/range';

import { box } from '../art/hand';
import {
  anyScale,
  anySide,
  anywhere,
  blend,
  blob,
  coat,
  fill,
  fromSide,
  mottle,
  part,
  roughen,
  several,
  stroke,
  within,
  type Area,
} from './brush';
import {
  BLACK,
  css,
  dark,
  grey,
  household,
  leaf,
  mix,
  near,
  pale,
  pastel,
  sky,
  WHITE,
  wood,
  type Colour,
} from './colours';

/** What lies behind a sheet. */
export type Ground = (area: Area) => void;

function plain(area: Area, colour: Colour): void {
  const { random } = area;
  coat(area, colour);
  mottle(area, near(random, colour, 0.4), {
    cover: anyScale(random, 0.05, 0.6),
    size: anyScale(random, 40, 700),
  });
}

function seams(area: Area, gap: number, colour: Colour, weight: number, cover: number): void {
  for (const y of range(area.random.between(-gap, 0), area.height, gap))
    fill(area, box(0, y, area.width, weight), colour, cover);
}

export const timber: Ground = (area) => {
  const { random, width, height } = area;
  const colour = mix(wood(random), random.pick([grey, dark, pale])(random), random.pick([0, 0, 0.3, 0.75]));
  coat(area, colour);
  if (random.chance(0.4)) {
    const gap = random.between(18, 80);
    for (const y of range(0, height, gap)) {
      fill(area, box(0, y, width, gap), near(random, colour, 0.2));
      stroke(area, [0, y, width, y], BLACK, random.between(0.3, 1), random.between(0.2, 0.7));
    }
  }
  for (const size of [anyScale(random, 25, 70), anyScale(random, 70, 250)])
    mottle(area, mix(colour, random.pick([BLACK, BLACK, WHITE]), 0.45), {
      cover: random.between(0.15, 0.8),
      size,
      stretch: anyScale(random, 4, 25),
      turn: random.between(-0.03, 0.03),
    });
};

const carpet: Ground = (area) => {
  const { random } = area;
  plain(area, household(random));
  mottle(area, household(random), {
    cover: random.between(0.2, 0.9),
    size: anyScale(random, 40, 200),
    roughness: random.pick([0.75, 1.2, 1.6]),
    hardness: anyScale(random, 0.3, 2),
  });
};

const cloth: Ground = (area) => {
  const { random } = area;
  const dyes = several(random, 1, 4).map(() => household(random));
  coat(area, household(random));
  if (random.chance(0.45)) {
    const [gap, share] = [anyScale(random, 3, 45), random.between(0.1, 0.5)];
    for (const side of random.pick([[0], [0, 1]]))
      fromSide(area, side, (turned) =>
        dyes.slice(0, 2).forEach((dye) => seams(turned, gap, dye, gap * share, 0.55)),
      );
  } else if (random.chance(0.5)) {
    const size = anyScale(random, 2, 14);
    for (const [x, y] of several(random, 60, 220).map(() => anywhere(area)))
      fill(area, blob(random, x, y, size * random.between(0.4, 1.2)), random.pick(dyes));
  } else
    for (const dye of dyes.slice(0, 2))
      mottle(area, dye, { cover: 1, size: anyScale(random, 30, 200), hardness: 6, roughness: 0.45 });
  mottle(area, BLACK, {
    cover: random.between(0.1, 0.55),
    size: 200,
    stretch: 3,
    roughness: 0.45,
    hardness: 0.5,
  });
};

/** Tiles, bricks or a cutting mat. */
const tiles: Ground = (area) => {
  const { random } = area;
  plain(area, random.pick([household, pale])(random));
  const [gap, grout, weight] = [anyScale(random, 8, 150), household(random), anyScale(random, 0.3, 2)];
  seams(area, gap, grout, weight, 0.7);
  fromSide(area, 1, (turned) => seams(turned, gap * random.pick([1, 1, 2.5]), grout, weight, 0.7));
};

/** Grass, gravel, pebbles or fallen leaves. */
const outdoors: Ground = (area) => {
  const { random } = area;
  const [colour, size] = [random.pick([leaf, leaf, grey, wood])(random), anyScale(random, 0.8, 9)];
  plain(area, colour);
  mottle(area, BLACK, { cover: 0.6, size: 150, roughness: 1.2, hardness: 0.7 });
  for (const [x, y] of several(random, 150, 400).map(() => anywhere(area, 0.1)))
    stroke(
      area,
      [x, y, x + random.between(-9, 9), y + random.between(-9, 9)],
      near(random, colour, 0.6),
      size,
    );
};

const desk: Ground = (area) => plain(area, area.random.pick([household, household, dark])(area.random));

export const paleSurface: Ground = (area) => plain(area, pale(area.random));

export const wall: Ground = (area) =>
  area.random.chance(0.2)
    ? area.random.pick([tiles, timber, carpet])(area)
    : plain(area, area.random.pick([pale, pale, pale, pastel, grey, household])(area.random));

export const surface: Ground = (area) =>
  area.random.pick([
    timber,
    timber,
    timber,
    timber,
    desk,
    desk,
    carpet,
    cloth,
    cloth,
    tiles,
    paleSurface,
    outdoors,
  ])(area);

export const trees: Ground = (area) => {
  const { random, width, height } = area;
  blend(area, [0, 0, 0, height], [css(sky(random)), css(pale(random))]);
  const crown = roughen(random, box(-60, height * random.between(-0.4, 0.5), width + 120, 2 * height), 25, 9);
  within(area, crown, () => {
    if (random.chance(0.7)) coat(area, leaf(random));
    for (const colour of [leaf, dark, leaf])
      mottle(area, colour(random), {
        cover: 0.95,
        size: anyScale(random, 90, 400),
        roughness: random.pick([0.75, 0.9, 1.2]),
        hardness: anyScale(random, 0.5, 4),
      });
  });
  for (const [x, y] of several(random, 1, 9).map(() => anywhere(area)))
    stroke(
      area,
      [x, y - 60, x + random.between(-30, 30), height],
      mix(wood(random), BLACK, 0.5),
      anyScale(random, 0.6, 10),
    );
  const [green, size] = [leaf(random), anyScale(random, 1.5, 8)];
  for (const [x, y] of several(random, 10, 150).map(() => anywhere(area)))
    fill(area, blob(random, x, y, size), near(random, green, 0.5));
  if (random.chance(0.5))
    within(area, box(0, height * random.between(0.55, 0.8), width, height), () =>
      random.chance(0.5) ? plain(area, leaf(random)) : surface(area),
    );
};

/** Doors, shelves, windows and the things on them. */
export const room: Ground = (area) => {
  const { random, width, height } = area;
  wall(area);
  within(
    area,
    [
      0,
      height * random.between(0.5, 0.9),
      width,
      height * random.between(0.5, 0.9),
      width,
      height,
      0,
      height,
    ],
    () => surface(area),
  );
  for (const [x, y] of several(random, 8, 60).map(() => anywhere(area))) {
    const [across, down] = [anyScale(random, 3, 110), anyScale(random, 3, 150)];
    part(
      area,
      [x - across / 2, y - down / 2, across, down],
      random.between(-1, 1) * random.pick([0.04, 0.1, 0.7]),
      (thing) => {
        const colour = household(random);
        const outline = random.chance(0.7)
          ? box(0, 0, across, down)
          : blob(random, across / 2, down / 2, Math.min(across, down) / 2);
        within(thing, outline, () =>
          blend(thing, [0, 0, ...anywhere(thing)], [css(colour), css(near(random, colour, 0.5))]),
        );
      },
    );
  }
  mottle(area, BLACK, { cover: random.between(0.1, 0.5), size: 400 });
};

/** Shelves of books and boxes. */
export const shelves: Ground = (area) => {
  const { random, width, height } = area;
  const [gap, plank] = [random.between(60, 130), random.pick([wood, pale, dark])(random)];
  plain(area, mix(plank, BLACK, random.between(0.2, 0.8)));
  for (const y of range(random.between(0, gap), height + gap, gap)) {
    for (let x = 0, thickness = 0; x < width; x += thickness + random.pick([0.5, 0.5, 0.5, 25])) {
      const tall = gap * random.between(0.4, 0.9);
      thickness = anyScale(random, 4, 40);
      fill(area, box(x, y - tall, thickness, tall), household(random));
      fill(area, box(x + 1, y - tall * 0.8, thickness - 2, tall * random.between(0, 0.4)), household(random));
    }
    fill(area, box(0, y, width, gap / 12), plank);
  }
  mottle(area, BLACK, { cover: random.between(0.1, 0.5), size: 400 });
};

/** A table top seen from the side, with the wall behind it. */
export const backdrop: Ground = (area) => {
  const { random, width, height } = area;
  wall(area);
  within(area, box(0, height * random.between(0.35, 0.65), width, height), () =>
    random.pick([paleSurface, surface])(area),
  );
};

/** The table ends near the sheet, and the floor or the room shows beyond it. */
export function tableEdge(sheet: Area): void {
  const { random } = sheet;
  fromSide(sheet, anySide(random), (turned) =>
    part(
      turned,
      [-200, -250 - anyScale(random, 4, 50), 400 + turned.width, 250],
      random.between(-1, 1) * random.pick([0.04, 0.3]),
      (beyond) =>
        within(beyond, box(0, 0, beyond.width, beyond.height), () =>
          random.pick([surface, desk, room])(beyond),
        ),
    ),
  );
}

/** Puts all that has been painted so far out of focus. */
export function defocus({ context, random }: Area): void {
  const { width, height } = context.canvas;
  const shrink = anyScale(random, 2, 8);
  const small = createCanvas(Math.ceil(width / shrink), Math.ceil(height / shrink));
  Object.assign(small.getContext('2d'), { imageSmoothingQuality: 'medium' }).drawImage(
    context.canvas,
    0,
    0,
    small.width,
    small.height,
  );
  context.save();
  context.resetTransform();
  context.fillStyle = css(BLACK);
  context.drawImage(small, 0, 0, width, height);
  context.restore();
}
