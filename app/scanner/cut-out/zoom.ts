import clamp from 'lodash/clamp';

import { fitInside, WHOLE_PHOTO, type Point, type Quad, type Size } from '@/core/base/geometry';

/** How far the photo is enlarged, and which point of it, in fractions as it is shown, is in the middle. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0.5, y: 0.5 };
export const CLOSE_ZOOM: Zoom = { ...NO_ZOOM, scale: 2.5 };
const MOST_SCALE = 6;
/** Keeps a stroke at the photo's edge clear of the system's edge gestures. */
const MARGIN = { x: 20, y: 4 };

/** The nearest zoom that keeps the photo in view. */
export function limited(zoom: Zoom): Zoom {
  const scale = clamp(zoom.scale, 1, MOST_SCALE);
  const half = 0.5 / scale;
  return { scale, x: clamp(zoom.x, half, 1 - half), y: clamp(zoom.y, half, 1 - half) };
}

/** The photo's size in the room, before any zoom. */
export const fitted = (shape: Size, room: Size): Size =>
  fitInside(shape, { width: room.width - 2 * MARGIN.x, height: Math.max(1, room.height - 2 * MARGIN.y) });

/** Where the corners of a photo of that size lie in the room. */
export const cornersInRoom = (size: Size, room: Size, zoom: Zoom): Quad =>
  WHOLE_PHOTO.map(({ x, y }) => ({
    x: room.width / 2 + (x - zoom.x) * zoom.scale * size.width,
    y: room.height / 2 + (y - zoom.y) * zoom.scale * size.height,
  })) as Quad;

/** The zoom after a pinch, which holds on to the point of the photo that lay between the fingers. */
export function pinched(
  zoom: Zoom,
  size: Size,
  room: Size,
  pinch: { from: Point; to: Point; by: number },
): Zoom {
  const { scale } = limited({ ...zoom, scale: zoom.scale * pinch.by });
  const moved = (axis: 'x' | 'y', side: 'width' | 'height'): number =>
    zoom[axis] +
    ((pinch.from[axis] - room[side] / 2) / zoom.scale - (pinch.to[axis] - room[side] / 2) / scale) /
      size[side];
  return limited({ scale, x: moved('x', 'width'), y: moved('y', 'height') });
}
