import { expect } from 'vitest';

import type { Box } from '@/core/books/page';

const ROUNDING = 1e-4;

const shared = (a: Box, b: Box) => ({
  width: Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x),
  height: Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y),
});

export function expectInside(boxes: Box[], room: Box) {
  const fits = (box: Box) =>
    shared(box, room).width > box.width - ROUNDING && shared(box, room).height > box.height - ROUNDING;
  expect(boxes.filter((box) => !fits(box))).toEqual([]);
}

export function expectApart(boxes: Box[]) {
  const pairs = boxes.flatMap((a, index) => boxes.slice(index + 1).map((b) => [a, b]));
  expect(pairs.filter(([a, b]) => Math.min(shared(a, b).width, shared(a, b).height) > ROUNDING)).toEqual([]);
}
