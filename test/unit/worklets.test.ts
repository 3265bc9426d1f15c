import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';
import { compileFunction, createContext, runInContext } from 'node:vm';

import { transformFileSync } from '@babel/core';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { expect, test } from 'vitest';

import { UNTOUCHED } from '@/core/base/recipe';
import { PIXEL_JOBS, runPixelJob } from '@/core/pixels/jobs';
import { UNDECODABLE } from '@/core/pixels/skia';
import { photographOnTable } from '@/dev/art/table-photo';
import { nodeSkia } from '@/dev/node/pixels';

import { cutOutCases, SOME_CUT_OUT } from '../support/cut-out-cases';
import { differenceInHermes, NO_HERMES } from '../support/hermes';
import { cardInP3, importCases } from '../support/photo-files';
import { jpegOf } from '../support/pictures';

/** A module as Metro compiles it for an iOS release. */
const loadForPhone = memoize((file: string) => {
  if (file.endsWith('.json')) return JSON.parse(readFileSync(file, 'utf8'));
  const { code } = transformFileSync(file, {
    presets: ['babel-preset-expo'],
    envName: 'production',
    caller: {
      name: 'metro',
      bundler: 'metro',
      platform: 'ios',
      engine: 'hermes',
      isDev: false,
      supportsStaticESM: false,
    },
  });
  const load = (name: string) => {
    if (!name.startsWith('.')) return createRequire(file)(name);
    const path = resolve(dirname(file), name);
    return loadForPhone(existsSync(`${path}.ts`) ? `${path}.ts` : path);
  };
  const exports = {};
  compileFunction(code, ['exports', 'require'])(exports, load);
  return exports;
});

const runtime = createContext();
const inRuntime = (code: string) => runInContext(`(${code}\n)`, runtime);

/** Rebuilds a value in the bare runtime, from no more than react-native-worklets carries across. */
const carried = memoize((value) => {
  if (typeof value === 'function') {
    if (!value.__initData) throw new Error(`${value.name} is not a worklet.`);
    const missing = Object.keys(value.__closure).filter((name) => value.__closure[name] === undefined);
    if (missing.length > 0) throw new Error(`${value.name} captures ${missing} before it is defined.`);
    const self = { __closure: carried(value.__closure) };
    return (self._recur = inRuntime(value.__initData.code).bind(self));
  }
  if (typeof value !== 'object' || value === null) return value;
  if (ArrayBuffer.isView(value)) return inRuntime(value.constructor.name).from(value);
  if (Array.isArray(value)) return inRuntime('Array').from(value, (item) => carried(item));
  expect(Object.getPrototypeOf(value)).toBe(Object.prototype);
  return Object.freeze(mapValues(value, (item) => carried(item)));
});

const runOnPhone = once(() => carried(loadForPhone(resolve('core/pixels/jobs.ts')).runPixelJob));

const scene = photographOnTable(1, { width: 360, height: 480 });
const photo = jpegOf(scene.photo);
const outOfFrame = [{ x: -0.1, y: 0.1 }, ...scene.corners.slice(1)];

const CASES = {
  makeOriginal: [
    { photo, plain: true, keep: true, start: { ...UNTOUCHED, autoCrop: true, colour: 'auto' } },
    { photo: new Uint8Array(cardInP3()), plain: false, keep: false },
  ],
  look: [{ photo, effort: 'live' }],
  findPieces: [{ photo }],
  findBends: [{ photo, cropQuad: outOfFrame }],
  render: [
    { cropQuad: scene.corners, bends: [[0.02], [], [-0.01], []], rotation: 90, colour: 'auto' },
    { cropQuad: outOfFrame },
    { cutOut: SOME_CUT_OUT, colour: 'white' },
  ].map((look) => ({ ...UNTOUCHED, ...look, original: photo })),
  renderPreview: [{ ...UNTOUCHED, original: photo, cropQuad: scene.corners }],
  drawCaptionCard: [{ picture: photo, caption: photo, ground: '#F5F0EB' }],
  previewColours: [{ ...UNTOUCHED, original: photo, cropQuad: scene.corners, rotation: 90 }],
  looksDim: [{ thumb: photo }],
  ...cutOutCases(),
  ...importCases(),
  checkJpeg: [{ bytes: photo }],
  drawVoiceCard: [null],
  resize: [{ picture: photo, longSide: 100 }],
};

const plain = (result) =>
  JSON.parse(
    JSON.stringify(result, (_, value) =>
      ArrayBuffer.isView(value) ? Buffer.from(value).toString('base64') : value,
    ),
  );

test.each(Object.keys(PIXEL_JOBS))(
  '%s gives the same result as a worklet in a bare runtime',
  async (name) => {
    const skia = await nodeSkia();
    for (const input of CASES[name])
      expect(plain(runOnPhone()(skia, name, carried(input)))).toEqual(plain(runPixelJob(skia, name, input)));
  },
);

test.for(Object.keys(PIXEL_JOBS))('%s does the same arithmetic in Hermes', async (name, { skip }) => {
  skip(!!NO_HERMES, NO_HERMES);
  const { runPixelJob: worklet } = loadForPhone(resolve('core/pixels/jobs.ts'));
  const job = { run: runPixelJob, worklet, skia: await nodeSkia() };
  for (const input of CASES[name]) expect(await differenceInHermes(job, name, input)).toBeUndefined();
});

test('a worklet’s error says what went wrong', async () => {
  const skia = await nodeSkia();
  const input = carried({ photo: new Uint8Array(9), effort: 'live' });
  expect(() => runOnPhone()(skia, 'look', input)).toThrow(UNDECODABLE);
});

test('a view into a larger buffer decodes, although phones hand Skia the whole buffer', async () => {
  const skia = await nodeSkia();
  const phoneSkia = {
    ...skia,
    Data: { fromBytes: ({ buffer }) => skia.Data.fromBytes(new Uint8Array(buffer)) },
  };
  const view = Uint8Array.from([0, ...photo]).subarray(1);
  expect(runPixelJob(phoneSkia, 'look', { photo: view, effort: 'live' }).width).toBe(360);
});
