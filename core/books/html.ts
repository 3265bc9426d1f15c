import escape from 'lodash/escape';

import type { Size } from '../base/geometry';
import { grown, INK, moved, wholeOf, type Box, type Page, type TextBlock } from './page';

/** Pages of one size, and how far their grounds reach past the trim. */
export interface Sheets {
  pages: Page[];
  bleed: number;
}

/**
 * A white bar printed above each page, measured from the corner of its bleed. Web views scale and shift what they
 * print, each in its own way; where the bar lands tells by how much. Its sides are whole CSS pixels, so that none is
 * rounded.
 */
export const MARK: Box = { x: 12, y: -21, width: 480, height: 12 };
/** Room around the bleed for the mark. */
const SURROUND = 27;
/** The ground runs a little past the bleed, so that rounding leaves no white edge. */
const OVERSHOOT = 3;

const surrounded = ({ pages, bleed }: Sheets): Size => grown(wholeOf(pages[0]), bleed + SURROUND);

/** The sheet to ask for: in whole points, as Android needs, and with room for a page at any web view's scale. */
export function sheetFor(sheets: Sheets): Size {
  const { width, height } = surrounded(sheets);
  return { width: Math.ceil(width * 1.4), height: Math.ceil(height * 1.4) };
}

const pt = (length: number): string => `${length.toFixed(2)}pt`;

const placed = ({ x, y, width, height }: Box): string =>
  `left:${pt(x + SURROUND)};top:${pt(y + SURROUND)};width:${pt(width)};height:${pt(height)}`;

function paragraph({ lines, box, face, size, colour, align, sideways }: TextBlock): string {
  if (lines.length === 0) return '';
  const type = `font-size:${pt(size)};line-height:${pt(box.height / lines.length)};color:${colour};text-align:${align}`;
  const classes = sideways ? `${face} sideways` : face;
  return `<p dir="auto" class="${classes}" style="${placed(box)};${type}">${escape(lines.join('\n'))}</p>`;
}

/** As SVG, since a web view may leave CSS backgrounds unprinted. */
const rectangle = (box: Box, colour: string): string =>
  `<svg style="${placed(box)}"><rect width="100%" height="100%" fill="${colour}"/></svg>`;

function section(page: Page, bleed: number): string {
  const withBleed = wholeOf(grown(wholeOf(page), bleed));
  const ground = page.ground === INK.paper ? '' : rectangle(grown(withBleed, OVERSHOOT), page.ground);
  const texts = page.texts.map((text) => paragraph(moved(text, bleed, bleed)));
  return `<section>${rectangle(MARK, INK.paper)}${ground}${texts.join('')}</section>`;
}

/** The pages' text on its ground: a web view sets every script and emoji. The rest is drawn into its PDF. */
export function pagesToHtml(sheets: Sheets): string {
  const { width, height } = surrounded(sheets);
  return `<!doctype html><html><head><meta charset="utf-8"><style>
    @page { margin: 0 }
    body, p { margin: 0; -webkit-text-size-adjust: none; text-rendering: geometricPrecision }
    section { position: relative; width: ${pt(width)}; height: ${pt(height)} }
    section + section { page-break-before: always }
    section > * { position: absolute; white-space: pre; font-variant-ligatures: no-common-ligatures }
    .serif { font-family: BookSerif, serif }
    .sans { font-family: -apple-system, sans-serif }
    .sideways { -webkit-transform: rotate(90deg); transform: rotate(90deg) }
  </style></head><body>${sheets.pages.map((page) => section(page, sheets.bleed)).join('')}</body></html>`;
}

/** For a printer, which knows where its platform keeps the font file. Local files don't load in a print view. */
export const withSerif = (html: string, base64Font: string): string =>
  html.replace(
    '<style>',
    `<style>@font-face { font-family: BookSerif; font-display: swap; src: url(data:font/ttf;base64,${base64Font}) }`,
  );
