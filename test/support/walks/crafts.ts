import type { Visitor } from './visitor';

export const CRAFTS_WALKS = {
  'cutting out': {
    start: { samples: { pieces: 0 } },
    async walk({ tap, look }: Visitor) {
      await tap('Add');
      await tap(/^Batch scan/);
      await tap('Take photo');
      await tap('Done');
      await tap('Crop');
      await tap('Cut out');
      await tap('Remove', 'radio');
      await tap('Zoom', 'switch');
      await look('cut-out', 'No cut-out');
      await tap('Cancel');
      await look('review-after-cut-out', 'Save 1 piece');
    },
  },
};
