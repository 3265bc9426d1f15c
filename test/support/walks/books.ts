import type { Visitor } from './visitor';

export const BOOKS_WALKS = {
  books: {
    start: { samples: { pieces: 6 } },
    async walk({ tap, type, look }: Visitor) {
      await tap('Books', 'tab');
      await tap('New book');
      await look('book-source', 'All pieces');
      await tap(/^All pieces/);
      await tap(/^Grid/, 'radio');
      await look('book-editor', /6 pieces, 2 pages/);
      await tap('Edit The cat next door');
      await look('book-piece', 'This piece');
      await tap('Done');
      await tap('Add a text page');
      await type('Heading', 'The end');
      await look('book-text-page', 'Text page');
      await tap('Add page');
      await look('book-order', /6 pieces, 3 pages/);
      await tap(/^Export as/);
      await look('export-choices', 'Hardcover');
      await tap(/^Paperback/, 'radio');
      await tap('Make it longer');
      await look('book-remedies', 'Add pages for new drawings');
      await tap('Close');
      await look('book-too-short', /a paperback needs 32/);
      await tap(/^Export as/);
      await tap(/^With cover/, 'radio');
      await tap('Export PDF');
      await look('book-ready', 'Your book is ready');
      await tap('Done');
      await look('books', /^Exported/);
    },
  },
  'a ready-made book': {
    start: { pro: true, samples: { pieces: 16, children: 1 } },
    async walk({ tap, look }: Visitor) {
      await tap('Books', 'tab');
      await look('books-ready-made', 'Ready-made');
      await tap(/^The art of Zoë/);
      await look('book-offer', 'Make this book');
      await tap('Make this book');
      await tap(/^Gallery/, 'radio');
      await tap('Edit the cover');
      await look('book-cover', 'The cover');
      await tap('Done');
      await look('book-editor-landscape', 'Front cover');
      await tap('Preview');
      await look('book-preview', /^Cover: back/);
      await tap(/^Page 2\./);
      await look('book-close-look', 'Page 2');
      await tap('Close');
      await tap('Export PDF');
      await look('book-ready-to-order', 'How to order it');
    },
  },
};
