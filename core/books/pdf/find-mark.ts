import {
  arrayAsString,
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFPageLeaf,
} from '@cantoo/pdf-lib';

import type { Point } from '../../base/geometry';
import { MARK } from '../html';
import type { Box } from '../page';

/** A PDF matrix: a, b, c, d, e, f. */
type Transform = number[];

// A string, a name, a number or an operator.
const TOKEN = /\((?:\\[^]|[^\\)])*\)|<[\da-fA-F\s]*>|\/[^\s/[\]()<>]*|[-+.\d]+|[A-Za-z*]+/g;

const within = ([a, b, c, d, e, f]: Transform, [A, B, C, D, E, F]: Transform): Transform => [
  a * A + b * C,
  a * B + b * D,
  c * A + d * C,
  c * B + d * D,
  e * A + f * C + E,
  e * B + f * D + F,
];

function boundsOf(points: Point[]): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

const hasMarkShape = ({ width, height }: Box): boolean =>
  Math.abs(width / height / (MARK.width / MARK.height) - 1) < 0.05;

const textOf = (stream: unknown): string =>
  stream instanceof PDFRawStream ? arrayAsString(decodePDFRawStream(stream).decode()) : '';

/** Some engines wrap a page's drawing in a form. */
function searchForm(name: string, resources: PDFDict | undefined, outer: Transform): Box | null {
  const form = resources?.lookupMaybe(PDFName.XObject, PDFDict)?.lookup(PDFName.of(name.slice(1)));
  if (!(form instanceof PDFRawStream) || form.dict.get(PDFName.of('Subtype')) !== PDFName.of('Form'))
    return null;
  const own = form.dict.lookupMaybe(PDFName.of('Matrix'), PDFArray)?.asArray().map(Number);
  const inner = form.dict.lookupMaybe(PDFName.Resources, PDFDict);
  return search(textOf(form), inner, own ? within(own, outer) : outer);
}

/** Follows the drawing as far as the first filled shape with the mark's proportions. */
function search(content: string, resources: PDFDict | undefined, start: Transform): Box | null {
  const saved: Transform[] = [];
  let current = start;
  let path: Point[] = [];
  let operands: string[] = [];
  const reach = (x: number, y: number): void => {
    const [a, b, c, d, e, f] = current;
    path.push({ x: a * x + c * y + e, y: b * x + d * y + f });
  };

  for (const [token] of content.matchAll(TOKEN)) {
    if (!/^[a-z]/i.test(token)) {
      operands.push(token);
      continue;
    }
    const [x, y, width, height] = operands.map(Number);
    if (token === 'q') saved.push(current);
    if (token === 'Q') current = saved.pop() ?? start;
    if (token === 'cm') current = within(operands.map(Number), current);
    if (token === 'm' || token === 'l' || token === 're') reach(x, y);
    if (token === 're') reach(x + width, y + height);
    if (/^[fB]\*?$/.test(token) && hasMarkShape(boundsOf(path))) return boundsOf(path);
    if (/^[fbsn]\*?$/i.test(token)) path = [];
    const inForm = token === 'Do' && searchForm(operands[0], resources, current);
    if (inForm) return inForm;
    operands = [];
  }
  return null;
}

/** Where the mark landed on a printed sheet, measured from its bottom left. Null on a sheet without one. */
export function findMark(sheet: PDFPageLeaf): Box | null {
  const contents = sheet.Contents();
  const streams =
    contents instanceof PDFArray ? contents.asArray().map((part) => sheet.context.lookup(part)) : [contents];
  return search(streams.map(textOf).join('\n'), sheet.Resources(), [1, 0, 0, 1, 0, 0]);
}
