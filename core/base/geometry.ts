/** A clockwise turn, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Four corners, clockwise from the top left. Stored as fractions of the photo's width and height. */
export type Quad = [Point, Point, Point, Point];

/** A 3×3 matrix, row by row. */
export type Matrix = number[];

export const WHOLE_PHOTO: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export const turned = (rotation: Rotation, by: number): Rotation =>
  ((((rotation + by) % 360) + 360) % 360) as Rotation;

export function turnedSize({ width, height }: Size, rotation: Rotation): Size {
  'worklet';
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Where a point, given in fractions of a picture, lies once that picture is turned. */
export function turnPoint(point: Point, rotation: Rotation): Point {
  'worklet';
  let moved = point;
  for (let angle = 0; angle < rotation; angle += 90) moved = { x: 1 - moved.y, y: moved.x };
  return moved;
}

/** The largest size of that shape inside the box. */
export function fitInside({ width, height }: Size, box: Size): Size {
  'worklet';
  const scale = Math.min(box.width / width, box.height / height);
  return { width: width * scale, height: height * scale };
}

/** Whole pixels, with the long side at most `longSide`. Never enlarges. */
export function capped({ width, height }: Size, longSide: number): Size {
  'worklet';
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function scaleQuad(quad: Quad, { width, height }: Size): Quad {
  'worklet';
  return quad.map(({ x, y }) => ({ x: x * width, y: y * height })) as Quad;
}

export function boundsOf(points: Point[]): Point & Size {
  'worklet';
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The perspective that takes the unit square's corners to the quad's. */
export function squareToQuad([a, b, c, d]: Quad): Matrix {
  'worklet';
  const skewX = a.x - b.x + c.x - d.x;
  const skewY = a.y - b.y + c.y - d.y;
  const area = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (skewX * (d.y - c.y) - (d.x - c.x) * skewY) / area;
  const h = ((b.x - c.x) * skewY - skewX * (b.y - c.y)) / area;
  return [
    b.x - a.x + g * b.x,
    d.x - a.x + h * d.x,
    a.x,
    b.y - a.y + g * b.y,
    d.y - a.y + h * d.y,
    a.y,
    g,
    h,
    1,
  ];
}

export function invert([a, b, c, d, e, f, g, h, i]: Matrix): Matrix {
  'worklet';
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  return [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flatMap((row) => row.map((value) => value / determinant));
}

export function project(m: Matrix, { x, y }: Point): Point {
  'worklet';
  const depth = m[6] * x + m[7] * y + m[8];
  return { x: (m[0] * x + m[1] * y + m[2]) / depth, y: (m[3] * x + m[4] * y + m[5]) / depth };
}

/** Whether the corners run clockwise, with no crossing, dent or straight angle. */
export function isConvex(quad: Quad): boolean {
  'worklet';
  return quad.every((a, index) => {
    const b = quad[(index + 1) % 4];
    const c = quad[(index + 2) % 4];
    return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x) > 0;
  });
}

export function quadArea([a, b, c, d]: Quad): number {
  'worklet';
  return ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
}

export function isWholePhoto(quad: Quad): boolean {
  'worklet';
  return quad.every((corner, index) => distance(corner, WHOLE_PHOTO[index]) < 1e-4);
}

/** The same four corners or sides, listed from another one. */
export function startingAt<Four extends unknown[]>(four: Four, first: number): Four {
  'worklet';
  return four.map((_, index) => four[(first + index) % 4]) as Four;
}

/** Where a rectangle on the sheet lies in the photo. Its sides are given as fractions of the sheet. */
export function partOf(
  sheet: Quad,
  sides: { left: number; top: number; right: number; bottom: number },
): Quad {
  'worklet';
  const toPhoto = squareToQuad(sheet);
  return WHOLE_PHOTO.map(({ x, y }) =>
    project(toPhoto, { x: x ? sides.right : sides.left, y: y ? sides.bottom : sides.top }),
  ) as Quad;
}
