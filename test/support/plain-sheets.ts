export function picture(width, height, colourAt) {
  const data = new Uint8Array(4 * width * height);
  for (let at = 0; at < width * height; at++)
    data.set([...colourAt(at % width, Math.floor(at / width)), 255], 4 * at);
  return { data, width, height };
}

export const rectangle = (left, top, right, bottom) => [
  { x: left, y: top },
  { x: right, y: top },
  { x: right, y: bottom },
  { x: left, y: bottom },
];

export const isIn = ([from, , to], x, y) => x >= from.x && x < to.x && y >= from.y && y < to.y;

/** Blank white rectangles on a brown table. */
export const sheetsOnTable = (width, height, ...sheets) =>
  picture(width, height, (x, y) =>
    sheets.some((sheet) => isIn(sheet, x / width, y / height)) ? [240, 238, 230] : [110, 70, 40],
  );
