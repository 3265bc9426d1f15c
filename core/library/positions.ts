export interface Positioned {
  id: string;
  position: number;
}

/** The new positions, by id, that put a list in this order after one of it has moved. Usually only that one's. */
export function positionsAfterMove(order: Positioned[], movedId: string): Map<string, number> {
  const place = order.findIndex(({ id }) => id === movedId);
  const others = order.filter(({ id }) => id !== movedId).map(({ position }) => position);
  const before = others[place - 1] ?? (others[0] ?? 1) - 2;
  // What is added later takes the next whole number, and so comes after it.
  const after = others[place] ?? Math.floor(before) + 1;
  const between = (before + after) / 2;
  const restAreInOrder = others.every((position, at) => at === 0 || others[at - 1] <= position);
  if (restAreInOrder && before < between && between < after) return new Map([[movedId, between]]);
  // No number is left between the two, or two devices gave them the same one.
  return new Map(order.map(({ id }, position) => [id, position]));
}
