import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import ts from 'typescript';
import { expect, test } from 'vitest';

registerDynamicLanguage({ swift, kt: kotlin });

const filesIn = (folders: string[], pattern: RegExp) =>
  folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((path) => pattern.test(path) && !path.includes('/build/'));

const treeOf = (path: string, code = readFileSync(path, 'utf8')) =>
  parse(path.split('.').at(-1), code).root();
const all = (node, kind: string) => node.findAll({ rule: { kind } });

/** The parser puts an empty node where something is missing. */
const faultsIn = (node) =>
  node.kind() === 'ERROR' || node.text() === ''
    ? [`line ${node.range().start.line + 1}`]
    : node.children().flatMap(faultsIn);

const NATIVE_FILES = filesIn(['modules', 'targets'], /\.(swift|kt)$/);

test.each(NATIVE_FILES)('%s parses', (path) => {
  const code = readFileSync(path, 'utf8');
  expect(faultsIn(treeOf(path))).toEqual([]);
  expect(faultsIn(treeOf(path, code.replace(/\}\s*$/, '')))).not.toEqual([]);
});

/** The kind of JavaScript value that each native type takes. Any other type is a record. */
const KINDS = {
  String: 'string',
  URL: 'string',
  Int: 'number',
  Double: 'number',
  Bool: 'boolean',
  Boolean: 'boolean',
  Data: 'Uint8Array',
};

function nativeShape(tree, type: string) {
  if (type.endsWith('?')) return { optional: nativeShape(tree, type.slice(0, -1)) };
  if (type.startsWith('[')) return [nativeShape(tree, type.slice(1, -1))];
  if (KINDS[type]) return KINDS[type];
  const record = all(tree, 'class_declaration').find((node) => node.field('name').text() === type);
  return Object.fromEntries(
    all(record, 'property_declaration').map((field) => {
      const [, name, fieldType] = /^@Field var (\w+): (\S+)/.exec(field.text());
      return [name, nativeShape(tree, fieldType)];
    }),
  );
}

/** By name, the shapes of the arguments of each function in a module's definition. */
function declaredFunctions(tree) {
  const declared = {};
  for (const call of all(tree, 'call_expression')) {
    const name = /^AsyncFunction(?:<.*?>)?\("(\w+)"\) \{/.exec(call.text())?.[1];
    if (!name) continue;
    const head = all(call, 'lambda_literal')[0]
      .children()
      .find((node) => /^lambda_(function_type|parameters)$/.test(node.kind()));
    const types = [
      ...(head
        ?.text()
        .split('->')[0]
        .matchAll(/\w+: ([^,)]+)/g) ?? []),
    ].map(([, type]) => type);
    declared[name] = types.filter((type) => type !== 'Promise').map((type) => nativeShape(tree, type));
  }
  return declared;
}

const sources = filesIn(['core', 'device'], /\.tsx?$/).map((path) => readFileSync(path, 'utf8'));

function membersOf(name: string) {
  const source = sources.find((text) => text.includes(`interface ${name} {`));
  const { statements } = ts.createSourceFile('any.ts', source, ts.ScriptTarget.Latest, true);
  return statements.find((node) => ts.isInterfaceDeclaration(node) && node.name.text === name).members;
}

function scriptShape(type: string) {
  if (type.endsWith(' | null')) return { optional: scriptShape(type.replace(' | null', '')) };
  if (type.endsWith('[]')) return [scriptShape(type.slice(0, -2))];
  if (Object.values(KINDS).includes(type)) return type;
  const shapeOf = (node) => scriptShape(node.type.getText() + (node.questionToken ? ' | null' : ''));
  return Object.fromEntries(
    membersOf(type).map((member) => [member.name.text, member.parameters?.map(shapeOf) ?? shapeOf(member)]),
  );
}

const REQUIRED = Object.fromEntries(
  [...sources.join().matchAll(/require\w*NativeModule(?:<(\w+)>)?\('(\w+)'\)/g)].map(([, type, name]) => [
    name,
    type,
  ]),
);
const MODULES = NATIVE_FILES.flatMap((path) => {
  const name = /^ +Name\("(\w+)"\)/m.exec(readFileSync(path, 'utf8'))?.[1];
  return name ? { path, name } : [];
});

test('every module that TypeScript asks for exists, and no other', () => {
  expect(new Set(MODULES.map(({ name }) => name))).toEqual(new Set(Object.keys(REQUIRED)));
});

test.each(MODULES)(
  '$name declares each function that TypeScript calls, with the same arguments',
  ({ path, name }) => {
    expect(declaredFunctions(treeOf(path))).toEqual(scriptShape(REQUIRED[name]));
  },
);

test('the native projects depend on no variant: their configuration reads only the Apple team', () => {
  const configuration = ['app.config.ts', ...filesIn(['plugins', 'targets'], /\.js$/)];
  const read = configuration.flatMap((path) => readFileSync(path, 'utf8').match(/process\.[\w.]+/g) ?? []);
  expect(read).toEqual(['process.env.APPLE_TEAM_ID']);
});
