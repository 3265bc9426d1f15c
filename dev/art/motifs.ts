import range from 'lodash/range';

import { oval, type Hand, type Outline } from './hand';

export const INK = {
  red: '#E23B32',
  orange: '#F58220',
  yellow: '#F9CB1C',
  lime: '#93CC3A',
  green: '#2F9E49',
  teal: '#1FB0A8',
  sky: '#62BDEE',
  blue: '#2563CF',
  purple: '#8546BD',
  pink: '#F26BA8',
  brown: '#8A542B',
  tan: '#E0A960',
  grey: '#9AA3AD',
  black: '#2A2628',
  white: '#FFFFFF',
};

export const BRIGHTS = [INK.red, INK.orange, INK.teal, INK.blue, INK.purple, INK.pink];

const around = (x: number, y: number, radius: number, turn: number): Outline => [
  x + radius * Math.sin(2 * Math.PI * turn),
  y - radius * Math.cos(2 * Math.PI * turn),
];

export function face(hand: Hand, x: number, y: number, radius: number): void {
  for (const side of [-1, 1])
    hand.dot(INK.black, x + side * radius * 0.36, y - radius * 0.2, 0.4 + radius * 0.07);
  hand.line(INK.black, oval(x, y + radius * 0.08, radius * 0.48, radius * 0.42, 0.07, 0.43), 0.55);
}

export function sun(hand: Hand, x: number, y: number, radius: number = 9): void {
  hand.shape(INK.yellow, oval(x, y, radius));
  for (const ray of range(11))
    hand.line(INK.orange, [
      ...around(x, y, radius * 1.3, ray / 11),
      ...around(x, y, radius * 1.75, ray / 11),
    ]);
  face(hand, x, y, radius);
}

export function cloud(hand: Hand, x: number, y: number, radius: number = 12): void {
  const puffs = range(43).flatMap((step) => {
    const [dx, dy] = around(
      0,
      0,
      radius * (0.8 + 0.25 * Math.abs(Math.sin((step / 42) * 7 * Math.PI))),
      step / 42,
    );
    return [x + dx, y + dy * 0.55];
  });
  hand.shape('#BFE3F7', puffs, INK.sky);
}

export function grass(hand: Hand, width: number, y: number): void {
  hand.colourIn(INK.lime, [4, y, width - 4, y - 1, width - 4, y + 9, 4, y + 9]);
  for (const x of range(8, width - 6, 8)) hand.line(INK.green, [x - 2, y - 2, x, y + 4, x + 2.5, y - 3], 0.8);
}

export function star(hand: Hand, x: number, y: number, radius: number = 5): void {
  hand.shape(
    INK.yellow,
    range(10).flatMap((tip) => around(x, y, tip % 2 ? radius * 0.45 : radius, tip / 10)),
  );
}

export function heart(hand: Hand, x: number, y: number, size: number = 3): void {
  hand.shape(INK.red, [
    ...oval(x - size, y, size, size, 0.42, 1),
    ...oval(x + size, y, size, size, 0.5, 1.08),
    x,
    y + size * 2.6,
  ]);
}

export function flower(
  hand: Hand,
  colour: string,
  x: number,
  y: number,
  radius: number,
  foot: Outline,
): void {
  hand.line(INK.green, [x, y + radius, ...foot], 1.2);
  for (const petal of range(6)) {
    const [petalX, petalY] = around(x, y, radius * 0.75, petal / 6);
    hand.shape(colour, oval(petalX, petalY, radius * 0.36));
  }
  hand.dot(INK.yellow, x, y, radius * 0.38);
}

export function wave(hand: Hand, colour: string, y: number): void {
  hand.line(
    colour,
    range(6, 137, 2).flatMap((x) => [x, y + 2 * Math.sin(x / 3 + y)]),
    1.7,
  );
}

export function bird(hand: Hand, x: number, y: number): void {
  hand.line(INK.black, [...oval(x - 3, y, 3, 2.4, 0.58, 1), ...oval(x + 3, y, 3, 2.4, 0.5, 0.92)], 0.6);
}

export function person(hand: Hand, colour: string, x: number, ground: number, height: number): void {
  const head = height * 0.16;
  const neck = ground - height + 2 * head;
  const hem = ground - height * 0.25;
  for (const side of [-1, 1]) {
    hand.line(INK.black, [x + side * 3, hem, x + side * 4, ground, x + side * 7, ground], 0.8);
    hand.line(INK.black, [x + side * 3, neck + 4, x + side * 15, ground - 26], 0.8);
  }
  hand.shape(colour, [x - 2, neck, x + 2, neck, x + head * 1.2, hem, x - head * 1.2, hem]);
  hand.shape('#F7CFA6', oval(x, neck - head, head), INK.tan);
  hand.line(INK.brown, oval(x, neck - head, head * 1.05, head * 1.05, 0.5, 1), 2.2);
  face(hand, x, neck - head, head);
}

export function fish(hand: Hand, colour: string, x: number, y: number, size: number): void {
  hand.shape(
    INK.yellow,
    [x + size * 0.95, y, x + size * 1.55, y - size * 0.5, x + size * 1.5, y + size * 0.5],
    colour,
  );
  hand.shape(colour, oval(x, y, size, size * 0.62));
  for (const stripe of [-0.15, 0.15, 0.45])
    hand.line(INK.yellow, oval(x + size * stripe, y, size * 0.15, size * 0.45, -0.22, 0.22), size / 16);
  hand.dot(INK.white, x - size * 0.55, y - size * 0.15, size * 0.15);
  hand.dot(INK.black, x - size * 0.57, y - size * 0.15, size * 0.07);
  hand.line(INK.black, oval(x - size * 0.75, y + size * 0.1, size * 0.2, size * 0.14, 0.03, 0.35), 0.5);
}
