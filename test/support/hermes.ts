import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import isPlainObject from 'lodash/isPlainObject';

import { testFolder } from './library';

const FOLDERS = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' };
const machine = `${process.platform} ${process.arch}`;

/** Why Hermes can't run on this computer, if it can't. */
export const NO_HERMES = FOLDERS[machine] ? undefined : `NOT RUN: npm has no Hermes for ${machine}.`;

/** The engines' `Math` functions differ in their last digit, which may tip a byte either way. */
const TOLERANCE = { number: 1e-5, byte: 1 };

// The source of the next three functions runs in Hermes, so they use nothing from outside.

function copyOf(value, handles) {
  if (handles.has(value)) return `Skia object ${handles.get(value)}`;
  if (typeof value === 'number') return Number.isFinite(value) ? value : String(value);
  if (typeof value !== 'object' || value === null) return value ?? null;
  if (value.BYTES_PER_ELEMENT === 1) return { bytes: value.join() };
  if (ArrayBuffer.isView(value) || Array.isArray(value))
    return Array.from(value, (item) => copyOf(item, handles));
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copyOf(item, handles)]));
}

/** Runs the work on a Skia that gives the recorded answers in turn, and prints what it was asked. */
function replay(answers, work) {
  const handles = new Map();
  const asked = [];
  function answer(question) {
    const next = answers[asked.push(question) - 1];
    return next ? next.data : handle();
  }
  function handle() {
    const proxy = new Proxy(function () {}, {
      get: (_, key) => answer(String(key)),
      apply: (_, self, args) => answer(copyOf(args, handles)),
    });
    handles.set(proxy, handles.size);
    return proxy;
  }
  const result = copyOf(work(handle()), handles);
  print(JSON.stringify({ asked, result }));
}

/** Adds what the phones' Hermes has and this older one lacks. */
function catchUp() {
  for (const type of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
    Object.defineProperty(type.prototype, 'at', {
      value(index) {
        return this[index < 0 ? this.length + index : index];
      },
    });
  }
}

/** Source code that rebuilds a value. Each object and worklet is declared once, in `declared`. */
function sourceOf(value, declared) {
  if (typeof value === 'string') return JSON.stringify(value);
  if (Object(value) !== value) return Object.is(value, -0) ? '-0' : String(value);
  const inner = (item) => sourceOf(item, declared);
  function build() {
    if (typeof value === 'function')
      return `(self => self._recur = eval(${inner(`(${value.__initData.code}\n)`)}).bind(self))(${inner({ __closure: value.__closure })})`;
    if (ArrayBuffer.isView(value))
      return `new ${value.constructor.name}(${value.length > 0 ? `"${value.join()}".split(",")` : 0})`;
    if (Array.isArray(value)) return `[${value.map(inner)}]`;
    return `{${Object.entries(value).map(([key, item]) => `${inner(key)}: ${inner(item)}`)}}`;
  }
  if (!declared) return build();
  if (!declared.has(value)) declared.set(value, { code: build(), name: `value${declared.size}` });
  return declared.get(value).name;
}

const isData = (value) =>
  Object(value) !== value ||
  ArrayBuffer.isView(value) ||
  ((Array.isArray(value) || isPlainObject(value)) && Object.values(value).every(isData));

/** Runs the work on the real Skia, and notes each question put to it and each answer. */
function record(skia, work) {
  const [handles, targets, asked, answers] = [new Map(), new Map(), [], []];
  function real(value) {
    if (targets.has(value)) return targets.get(value);
    return Array.isArray(value) ? value.map(real) : value;
  }
  function answer(question, value) {
    asked.push(question);
    answers.push(isData(value) ? `{data: ${sourceOf(value)}}` : 'null');
    return isData(value) ? value : handle(value);
  }
  function handle(target) {
    const proxy = new Proxy(function () {}, {
      get: (_, key) => answer(String(key), target[key]),
      apply: (_, self, args) => answer(copyOf(args, handles), target.apply(real(self), real(args))),
    });
    handles.set(proxy, handles.size);
    targets.set(proxy, target);
    return proxy;
  }
  const result = copyOf(work(handle(skia)), handles);
  return { inNode: { asked, result }, answers };
}

function firstDifference(node, hermes, path, slack = 0) {
  if (node === hermes) return undefined;
  if (typeof node === 'number' && typeof hermes === 'number') {
    if (Math.abs(node - hermes) <= slack + TOLERANCE.number * Math.max(1, Math.abs(node))) return undefined;
  } else if (typeof node?.bytes === 'string' && typeof hermes?.bytes === 'string') {
    const [ours, theirs] = [node, hermes].map(({ bytes }) => JSON.parse(`[${bytes}]`));
    return firstDifference(ours, theirs, path, TOLERANCE.byte);
  } else if (Object(node) === node && Object(hermes) === hermes) {
    for (const key of Object.keys({ ...node, ...hermes })) {
      const difference = firstDifference(node[key], hermes[key], `${path}.${key}`, slack);
      if (difference) return difference;
    }
    return undefined;
  }
  return `${path} is ${node} in Node and ${hermes} in Hermes.`;
}

/**
 * Calls `run(skia, ...args)` in Node, and its serialized `worklet` in a real Hermes. Hermes has no Skia, so it gets
 * the answers that Skia gave in Node. Returns the first difference in what the two hand to Skia or return.
 */
export async function differenceInHermes({ run, worklet, skia }, ...args) {
  const declared = new Map();
  const call = `skia => ${sourceOf(worklet, declared)}(skia, ...${sourceOf(args)})`.replaceAll(
    'new Buffer(',
    'new Uint8Array(',
  );
  const { inNode, answers } = record(skia, (recorder) => run(recorder, ...args));
  const script = join(testFolder(), 'job.js');
  writeFileSync(
    script,
    [
      `${copyOf}\n(${catchUp})()`,
      ...[...declared.values()].map(({ name, code }) => `var ${name} = ${code}`),
      `(${replay})([${answers}], ${call})`,
    ].join(';\n'),
  );
  const hermes = resolve('node_modules/hermes-engine-cli', FOLDERS[machine], 'hermes');
  const { stdout } = await promisify(execFile)(hermes, ['-w', '-O0', script], { maxBuffer: Infinity });
  return firstDifference(inNode, JSON.parse(stdout), 'job');
}
