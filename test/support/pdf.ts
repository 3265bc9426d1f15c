/** A PDF's pages as an independent reader sees them. Sizes are in points. */
export async function readPdf(bytes: Uint8Array) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: bytes.slice(), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const [left, bottom, right, top] = page.view;
    pages.push({
      width: right - left,
      height: top - bottom,
      text: items.map((item) => ('str' in item ? item.str : '')).join(''),
    });
  }
  await pdf.destroy();
  return pages;
}
