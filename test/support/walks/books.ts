import type { Visitor } from './visitor';

export const BOOKS_WALKS = {
  books: {
    start: { samples: { pieces: 6 } },
    async walk({ tap, look }: Visitor) {
      await tap('Books', 'tab');
      await tap('New book');
      await look('book-source', 'All pieces');
      await tap(/^All pieces/);
      await tap(/^Grid/, 'radio');
      await look('book-editor', /6 pieces, 2 pages/);
      await tap(/^Export as/);
      await look('export-choices', 'For a print service');
      await tap(/^With cover/, 'radio');
      await tap('Preview');
      await look('book-preview', /Cover/);
      await tap('Export PDF');
      await look('book-ready', 'Your book is ready');
      await tap('Done');
      await look('books', /^Exported/);
    },
  },
};
