import { createCanvas } from '@napi-rs/canvas';

import type { Pixels } from '@/core/pixels/skia';

const loadReader = () => import('pdfjs-dist/legacy/build/pdf.mjs');
const open = async (bytes: Uint8Array) =>
  (await loadReader()).getDocument({ data: new Uint8Array(bytes), verbosity: 0, stopAtErrors: true }).promise;

/** Where a page's pictures are drawn, from its top left, and how many pixels each has. */
async function picturesOn(page) {
  const { OPS, Util } = await loadReader();
  const { fnArray, argsArray } = await page.getOperatorList();
  const matrices = [[1, 0, 0, 1, 0, 0]];
  const pictures = [];
  fnArray.forEach((operator, index) => {
    const args = argsArray[index];
    if (operator === OPS.save) matrices.unshift(matrices[0]);
    if (operator === OPS.restore) matrices.shift();
    if (operator === OPS.transform) matrices[0] = Util.transform(matrices[0], args);
    if (operator !== OPS.paintImageXObject) return;
    const [width, , , height, x, bottom] = matrices[0];
    pictures.push({ box: { x, y: page.view[3] - bottom - height, width, height }, pixels: args.slice(1, 3) });
  });
  return pictures;
}

/** A PDF's pages as an independent reader sees them. Sizes are in points. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await open(bytes);
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const pictures = await picturesOn(page);
    const items = (await page.getTextContent()).items.flatMap((item) => ('str' in item ? item : []));
    const [left, bottom, right, top] = page.view;
    const runs = [];
    for (const { str, transform, width, height, fontName } of items.filter(({ str }) => str.trim())) {
      const font = await new Promise<{ name: string; missingFile: boolean }>((resolve) =>
        page.commonObjs.get(fontName, resolve),
      );
      const box = { x: transform[4], y: top - transform[5] - height, width, height };
      runs.push({ text: str, box, font: font.name, embedded: !font.missingFile });
    }
    const text = items.map(({ str }) => str).join('');
    pages.push({ width: right - left, height: top - bottom, text, runs, pictures });
  }
  await pdf.destroy();
  return pages;
}

/** A page, counted from 1, drawn at one pixel to the point. */
export async function renderPdfPage(bytes: Uint8Array, number: number): Promise<Pixels> {
  const pdf = await open(bytes);
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: 1 });
  const [width, height] = [Math.floor(viewport.width), Math.floor(viewport.height)];
  const context = createCanvas(width, height).getContext('2d');
  await page.render({ canvasContext: context as unknown as CanvasRenderingContext2D, viewport }).promise;
  await pdf.destroy();
  return { data: new Uint8Array(context.getImageData(0, 0, width, height).data), width, height };
}
