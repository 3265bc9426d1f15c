import chunk from 'lodash/chunk';
import range from 'lodash/range';

import type { Subject } from './catalogue';
import { box, oval, type Hand } from './hand';
import {
  bird,
  BRIGHTS,
  cloud,
  face,
  fish,
  flower,
  grass,
  heart,
  INK,
  person,
  star,
  sun,
  wave,
} from './motifs';
import type { Random } from './random';

const spots = (...places: number[]): number[][] => chunk(places, 2);

export const DRAW: Record<Subject['name'], (hand: Hand, random: Random) => void> = {
  house(hand, random) {
    grass(hand, 141, 86);
    sun(hand, 119, 21);
    hand.shape(random.pick([INK.yellow, INK.pink, INK.tan]), box(24, 47, 52, 38), INK.orange);
    hand.shape(INK.brown, [62, 30, 62, 20, 69, 20, 69, 37]);
    hand.shape(random.pick([INK.red, INK.purple]), [17, 47, 50, 19, 83, 47]);
    hand.shape(INK.blue, box(44, 64, 12, 21));
    for (const x of [29, 61]) {
      hand.shape(INK.white, box(x, 53, 10, 10), INK.blue);
      hand.line(INK.blue, [x + 5, 53, x + 5, 63, x + 5, 58, x, 58, x + 10, 58], 0.6);
    }
    hand.line(
      INK.grey,
      range(30).flatMap((step) => [
        66 + step * 0.8 + 3 * Math.cos(step),
        15 - step * 0.22 + 3 * Math.sin(step),
      ]),
      0.7,
    );
    hand.shape(INK.brown, box(103, 68, 6, 17));
    hand.shape(INK.green, oval(106, 55, 15, 13));
    for (const [x, y] of spots(99, 52, 109, 48, 113, 58, 103, 61)) hand.dot(INK.red, x, y, 2);
  },
  rocket(hand, random) {
    for (const [x, y] of spots(14, 18, 84, 62, 13, 66, 86, 120, 15, 122, 28, 36))
      star(hand, x, y, random.between(4, 7));
    hand.shape(INK.tan, oval(80, 21, 10));
    hand.line(INK.pink, oval(80, 22, 16, 4, -0.12, 0.62));
    hand.shape(INK.orange, [39, 103, 36, 122, 45, 115, 50, 133, 55, 115, 64, 123, 61, 103], INK.yellow);
    for (const side of [-1, 1])
      hand.shape(INK.red, [50 + side * 15, 76, 50 + side * 29, 108, 50 + side * 14, 100]);
    hand.shape(random.pick([INK.sky, INK.teal]), [37, 42, 63, 42, 66, 70, 63, 101, 37, 101, 34, 70]);
    hand.shape(INK.red, [37, 41, 50, 13, 63, 41]);
    hand.dot(INK.white, 50, 59, 8);
    hand.line(INK.blue, oval(50, 59, 8.5));
    face(hand, 50, 59, 8);
    for (const y of [78, 89]) hand.dot(INK.yellow, 50, y, 3);
  },
  rainbow(hand, random) {
    [INK.red, INK.orange, INK.yellow, INK.green, INK.blue, INK.purple].forEach((colour, band) => {
      for (const pass of [0, 1.3, 2.6])
        hand.line(colour, oval(70, 74, 55 - band * 5.6 - pass, 58 - band * 5.6 - pass, 0.5, 1), 1.5);
    });
    for (const x of [29, 111]) cloud(hand, x, 80, 22);
    sun(hand, 122, 17, 7);
    for (const [x, y] of spots(14, 16, 27, 10)) bird(hand, x, y);
    heart(hand, 70, random.between(68, 76), 5);
  },
  cat(hand, random) {
    const fur = random.pick([INK.orange, INK.tan, INK.grey]);
    hand.line(fur, [70, 116, 84, 110, 89, 94, 83, 80, 88, 73], 3.6);
    hand.shape(fur, oval(48, 98, 24, 28), INK.brown);
    for (const side of [-1, 1])
      hand.shape(INK.pink, [48 + side * 8, 28, 48 + side * 24, 12, 48 + side * 24, 39], INK.brown);
    hand.shape(fur, oval(48, 49, 27, 22), INK.brown);
    for (const side of [-1, 1]) {
      hand.dot(INK.lime, 48 + side * 11, 44, 4.5);
      hand.dot(INK.black, 48 + side * 11, 44, 2);
      hand.line(INK.black, oval(48 + side * 4.5, 56, 4.5, 4.5, 0, 0.5), 0.6);
      for (const tilt of [-5, 1, 7])
        hand.line(INK.black, [48 + side * 15, 54 + tilt / 3, 48 + side * 38, 53 + tilt], 0.5);
      for (const y of [90, 99, 108]) hand.line(INK.brown, [48 + side * 22, y, 48 + side * 11, y + 2], 1.3);
      hand.shape(INK.white, oval(48 + side * 11, 126, 8, 4.5), INK.brown);
    }
    hand.dot(INK.red, 48, 53, 2.6);
    hand.line(random.pick(BRIGHTS), oval(48, 68, 15, 6, 0.03, 0.47), 2.2);
    heart(hand, 87, 18);
  },
  fish(hand, random) {
    for (const y of [9, 16]) wave(hand, INK.blue, y);
    for (const x of [10, 18, 122, 131])
      hand.line(
        INK.green,
        range(92, random.between(58, 72), -2).flatMap((y) => [x + 2.5 * Math.sin(y / 3), y]),
        1.7,
      );
    hand.colourIn(INK.tan, box(5, 89, 131, 7));
    fish(hand, random.pick([INK.orange, INK.red]), 58, 49, 29);
    fish(hand, INK.purple, 98, 77, 11);
    fish(hand, INK.pink, 119, 32, 9);
    for (const [x, y] of spots(22, 44, 16, 35, 22, 26)) hand.line(INK.blue, oval(x, y, 2.8), 0.6);
  },
  flowers(hand, random) {
    const first = Math.floor(random.between(0, 4));
    spots(22, 50, 38, 23, 68, 25, 80, 56, 51, 55).forEach(([x, y], index) =>
      flower(hand, [INK.red, INK.purple, INK.orange, INK.pink, INK.blue][(first + index) % 5], x, y, 12, [
        42 + x / 6,
        90,
      ]),
    );
    hand.shape(
      random.pick([INK.teal, INK.blue]),
      [35, 89, 65, 89, 60, 97, 70, 114, 62, 130, 38, 130, 30, 114, 40, 97],
    );
    for (const [x, y] of spots(42, 108, 57, 106, 50, 116, 40, 121, 60, 120)) hand.dot(INK.yellow, x, y, 2.2);
    hand.line(INK.brown, [8, 132, 92, 132], 1.8);
  },
  dinosaur(hand, random) {
    const skin = random.pick([INK.green, INK.teal, INK.purple]);
    grass(hand, 141, 86);
    sun(hand, 120, 19, 8);
    for (const [x, y] of spots(55, 47, 67, 43, 79, 44, 91, 49, 102, 57))
      hand.shape(INK.orange, [x - 5, y, x + 1, y - 11, x + 5, y + 1], INK.red);
    hand.shape(
      skin,
      [
        12, 24, 18, 15, 32, 13, 40, 21, 46, 50, 68, 43, 90, 49, 108, 63, 133, 58, 114, 73, 94, 74, 94, 87, 83,
        87, 82, 77, 60, 77, 59, 87, 47, 87, 46, 72, 34, 58, 28, 33, 16, 32,
      ],
    );
    hand.dot(INK.white, 27, 20, 3);
    hand.dot(INK.black, 26.5, 20, 1.3);
    hand.line(INK.black, [14, 26, 20, 28.5, 26, 27], 0.6);
    for (const [x, y] of spots(56, 59, 68, 54, 80, 60, 67, 67, 93, 63)) hand.dot(INK.yellow, x, y, 2.7);
    cloud(hand, 76, 16);
  },
  butterfly(hand, random) {
    const [upper, lower] = random.pick([
      [INK.pink, INK.purple],
      [INK.orange, INK.teal],
      [INK.sky, INK.red],
    ]);
    for (const side of [-1, 1]) {
      hand.shape(lower, oval(70 + side * 21, 72, 18, 16));
      hand.shape(upper, oval(70 + side * 29, 38, 25, 21));
      hand.dot(INK.yellow, 70 + side * 32, 37, 9);
      hand.dot(lower, 70 + side * 32, 37, 4);
      hand.dot(INK.white, 70 + side * 23, 74, 5);
      hand.line(INK.black, [70 + side * 2, 22, 70 + side * 6, 11, 70 + side * 11, 8], 0.7);
      heart(hand, 70 + side * 56, 80);
    }
    hand.shape(INK.brown, oval(70, 58, 4, 24));
    hand.dot(INK.tan, 70, 28, 7);
    face(hand, 70, 28, 7);
  },
  robot(hand, random) {
    const metal = random.pick([INK.sky, INK.grey, INK.teal]);
    for (const side of [-1, 1]) {
      hand.line(INK.purple, [50 + side * 23, 66, 50 + side * 36, 72, 50 + side * 39, 72 + side * 19], 2.6);
      hand.dot(INK.orange, 50 + side * 39, 72 + side * 22, 5);
      hand.shape(INK.purple, box(46 + side * 11, 103, 8, 20));
      hand.shape(INK.red, box(42 + side * 13, 123, 16, 7));
    }
    hand.shape(metal, box(27, 58, 46, 45), INK.blue);
    hand.shape(metal, box(31, 24, 38, 31), INK.blue);
    hand.line(INK.black, [50, 24, 47, 20, 53, 17, 50, 13], 0.7);
    hand.dot(INK.red, 50, 10, 3.5);
    for (const x of [43, 57]) hand.dot(INK.yellow, x, 35, 5);
    face(hand, 50, 39, 19);
    heart(hand, 50, 71, 5);
    [INK.yellow, INK.green, INK.orange].forEach((colour, index) => hand.dot(colour, 38 + index * 12, 94, 3));
  },
  family(hand, random) {
    grass(hand, 141, 86);
    const first = Math.floor(random.between(0, 6));
    [66, 44, 38, 62].forEach((height, index) =>
      person(hand, BRIGHTS[(first + index) % 6], 25 + index * 30, 87, height),
    );
    heart(hand, 70, 19, 6);
    for (const x of [49, 91]) heart(hand, x, 14, 2.5);
  },
  iceCream(hand, random) {
    hand.shape(INK.tan, [31, 84, 69, 84, 50, 133], INK.brown);
    for (const side of [-1, 1]) {
      for (const row of range(3))
        hand.line(
          INK.brown,
          [50 + side * (17 - row * 4.5), 87 + row * 11, 50 - side * (11 - row * 3.5), 103 + row * 9],
          0.6,
        );
    }
    [INK.pink, random.pick([INK.lime, INK.sky]), INK.yellow].forEach((colour, scoop) =>
      hand.shape(colour, oval(50, 80 - scoop * 21, 23 - scoop * 2.5, 19, 0.47, 1.03)),
    );
    face(hand, 50, 72, 13);
    hand.dot(INK.red, 51, 15, 4.5);
    for (const index of range(18))
      hand.dot(random.pick(BRIGHTS), (index % 2 ? 86 : 14) + random.between(-6, 6), 12 + index * 6.8, 1.8);
  },
  boat(hand, random) {
    sun(hand, 21, 21);
    cloud(hand, 117, 17, 15);
    hand.shape(random.pick([INK.orange, INK.pink]), [73, 15, 104, 58, 73, 58]);
    hand.shape(INK.yellow, [67, 26, 67, 58, 43, 58], INK.orange);
    hand.line(INK.brown, [70, 9, 70, 63], 1.3);
    hand.shape(random.pick([INK.red, INK.purple]), [32, 63, 110, 63, 97, 79, 45, 79]);
    for (const x of [55, 71, 87]) hand.dot(INK.white, x, 70, 2.8);
    [80, 86, 92].forEach((y, row) => wave(hand, row % 2 ? INK.sky : INK.blue, y));
    for (const [x, y] of spots(116, 42, 127, 50)) bird(hand, x, y);
  },
};
