import escape from 'lodash/escape';

import type { Size } from '../pictures/geometry';
import type { Page } from './layout';

/** The pages' text alone. The pictures are drawn into the printed PDF afterwards. */
export function pagesToHtml(pages: Page[], paper: Size): string {
  const body = pages.map(({ texts }) => {
    const lines = texts.map(
      ({ text, size, box }) =>
        `<p dir="auto" style="left:${box.x}pt;top:${box.y}pt;width:${box.width}pt;font-size:${size}pt">${escape(text)}</p>`,
    );
    return `<section>${lines.join('')}</section>`;
  });
  return `<!doctype html><meta charset="utf-8"><style>
    @page { margin: 0 } body, p { margin: 0 }
    section { position: relative; height: ${paper.height - 4}pt } section + section { break-before: page }
    p { position: absolute; text-align: center; font-family: Georgia, serif; color: #666 }
  </style>${body.join('')}`;
}
