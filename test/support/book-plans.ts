import { assemble } from '@/core/books/contents';
import { planOf } from '@/core/books/plan';
import { DEFAULTS } from '@/core/storage/tables';

export const WIDE = { width: 3000, height: 2121 };
export const TALL = { width: 2121, height: 3000 };

/** A planned book with no library behind it. A spec with a `body` is a text page. */
export function planFrom(design, specs) {
  const book = { ...DEFAULTS.books, title: 'Book', paper: 'letter', template: 'minimal', ...design };
  const children = {};
  const entries = specs.map(
    (
      { title = '', note = '', madeOn = '2024', name, width = 3000, height = 2000, cutOut, ...rest },
      index,
    ) =>
      'body' in rest
        ? { id: String(index), heading: '', ...rest }
        : {
            id: String(index),
            artwork: { id: String(index), title, note, madeOn, cutOut },
            child: name ? (children[`_${name}`] ??= { name, birthYear: 2018, colour: '#4486D9' }) : undefined,
            pixels: { width, height },
            ...{ showCaption: true, showStory: true, ownPage: false, ...rest },
          },
  );
  return planOf(assemble(book, entries));
}
