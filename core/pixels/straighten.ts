import type { SkCanvas, SkImage, SkShader } from '@shopify/react-native-skia';

import {
  boundsOf,
  capped,
  startingAt,
  turnedSize,
  turnPoint,
  type Rotation,
  type Size,
} from '../base/geometry';
import type { Look } from '../base/recipe';
import { onWhite } from './cut-out/on-white';
import { LIGHT_LONG_SIDE, measureLight, type Light, type LitSheet } from './light/measure';
import { cellsOf, drawMesh, overhanging, type Cell } from './mesh';
import { linearSampler, quickShader, resample, warp, type Sampler } from './resample';
import { smallCopy, type Sheet } from './sheet';
import { BLEND, FILTER, fromPixels, MIPMAP, paint, sizeOf, TILE, type Pixels, type SkiaScope } from './skia';

/** A map of the light is laid on the photo this much finer than it is, which keeps a hard shadow's edge. */
const MAP_DETAIL = 2;
/** Finer than this share of the picture's own detail, nothing more shows. */
const MAX_MAP_SCALE = 0.6;

/** Whether each point of the mesh lies beyond the photo's edge. */
function beyondPhoto({ source, mesh }: Sheet): boolean[] {
  'worklet';
  const { width, height } = sizeOf(source);
  return mesh.from.map(({ x, y }) => x < -0.5 || y < -0.5 || x > width + 0.5 || y > height + 0.5);
}

/** A small map of the flat sheet, bent to lie where the sheet does. One pass can then read it with the photo. */
function laidOnSheet(scope: SkiaScope, map: Pixels, { mesh, size }: Sheet): SkShader {
  'worklet';
  const wide = overhanging(mesh);
  const box = boundsOf(mesh.from);
  const scale = Math.min(
    MAX_MAP_SCALE,
    MAP_DETAIL * Math.max(map.width / size.width, map.height / size.height),
  );
  const [left, top] = [box.x - 1 / scale, box.y - 1 / scale];
  const laidSize = { width: Math.ceil(box.width * scale) + 2, height: Math.ceil(box.height * scale) + 2 };
  const laid = paint(scope, laidSize, (canvas) =>
    drawMesh(scope, canvas, linearSampler(fromPixels(scope, map)), {
      columns: mesh.columns,
      from: wide.to.map(({ x, y }) => ({ x: x * map.width, y: y * map.height })),
      to: wide.from.map(({ x, y }) => ({ x: (x - left) * scale, y: (y - top) * scale })),
    }),
  );
  return scope.own(quickShader(scope, laid, [1 / scale, 0, left, 0, 1 / scale, top, 0, 0, 1]));
}

interface Finish {
  rotation: Rotation;
  longSide: number;
  /** Without it, the camera's colours stay, and what lay outside the photo is transparent. */
  light: Light | null;
}

function flatten(scope: SkiaScope, sheet: Sheet, { rotation, longSide, light }: Finish): SkImage {
  'worklet';
  const { photo, source, mesh } = sheet;
  const corners = startingAt(sheet.corners, 4 - rotation / 90);
  const size = capped(turnedSize(sheet.size, rotation), longSide);
  if (sheet.isWholePhoto && source === photo && !light?.dodge) {
    const asItIs = rotation === 0 && size.width === photo.width() && size.height === photo.height();
    return asItIs ? photo : warp(scope, photo, corners, size);
  }

  const beyond = beyondPhoto(sheet);
  const isInView = (cell: Cell): boolean => !cell.some((point) => beyond[point]);
  const dodge = light?.dodge && laidOnSheet(scope, light.dodge, sheet);
  const lift = light?.lift
    ? scope.own(scope.skia.ColorFilter.MakeBlend(Float32Array.of(...light.lift, 1), BLEND.screen))
    : null;
  const blank = light && beyond.includes(true) ? laidOnSheet(scope, light.blank, sheet) : null;
  const blend = (mode: number, base: SkShader, layer: SkShader | null | undefined): SkShader =>
    layer ? scope.skia.Shader.MakeBlend(mode, scope.own(base), layer) : base;
  const withinPhoto = (shader: SkShader): SkShader => {
    const extent = source.makeShaderOptions(TILE.decal, TILE.decal, FILTER.nearest, MIPMAP.none);
    return blend(BLEND.mask, shader, scope.own(extent));
  };

  const draw = (canvas: SkCanvas, { width, height }: Size, sample: Sampler): void => {
    const to = mesh.to.map((point) => {
      const { x, y } = turnPoint(point, rotation);
      return { x: x * width, y: y * height };
    });
    // A shader that knows where the photo ends takes twice as long, so only the cells out there get it.
    [true, false].forEach((inView) => {
      const cells = cellsOf(mesh).filter((cell) => isInView(cell) === inView);
      if (cells.length === 0) return;
      const seen = inView ? sample(source) : blend(BLEND.under, withinPhoto(sample(source)), blank);
      drawMesh(scope, canvas, blend(BLEND.dodge, seen, dodge), { ...mesh, to }, { cells, filter: lift });
    });
  };
  return source === photo
    ? resample(scope, corners, size, draw)
    : paint(scope, size, (canvas) => draw(canvas, size, linearSampler));
}

/** The finished picture: flat, turned, and with the light taken out. It is the photo itself if that needs nothing. */
export function straighten(scope: SkiaScope, sheet: Sheet, finish: Finish): SkImage {
  'worklet';
  const { cutOut, photo } = sheet;
  const flat = flatten(scope, sheet, finish);
  const corners = startingAt(sheet.corners, 4 - finish.rotation / 90);
  return cutOut ? onWhite(scope, flat, { cutOut, corners, photo: sizeOf(photo) }) : flat;
}

/** The sheet as its light is measured. It is the same for a first small picture and the full one. */
export function asLit(scope: SkiaScope, sheet: Sheet): LitSheet {
  'worklet';
  const small = smallCopy(scope, sheet, LIGHT_LONG_SIDE);
  const flat = flatten(scope, small, { rotation: 0, longSide: LIGHT_LONG_SIDE, light: null });
  return { photo: sheet.photo, corners: sheet.corners, sheet: flat };
}

/** Null where the picture doesn't depend on it. */
export function lightOn(
  scope: SkiaScope,
  sheet: Sheet,
  look: Pick<Look, 'colour' | 'lightHint' | 'cutOut'>,
): Light | null {
  'worklet';
  const needed = look.colour !== 'asShot' || (!sheet.cutOut && beyondPhoto(sheet).includes(true));
  return needed ? measureLight(scope, asLit(scope, sheet), look) : null;
}
