import type { Visitor } from './visitor';

export const SCANNING_WALKS = {
  scanning: {
    start: { samples: { pieces: 0 } },
    async walk({ tap, type, look }: Visitor) {
      await tap('Add');
      await look('add', 'Add artwork');
      await tap(/^Batch scan/);
      for (let shot = 0; shot < 3; shot++) await tap('Take photo');
      await look('scanner', '3 pieces scanned');
      await tap('Done');
      await tap(/^Date made/);
      await look('date', /^Not sure of the day/);
      await tap('Cancel');
      await look('review', 'Save 3 pieces');
      await tap(/^Label:/);
      await type('Title', 'Our cat');
      await look('label', /^\d of 3$/);
      await tap('Back');
      await tap('More for this photo');
      await look('card-menu', 'This photo');
      await tap('Close');
      await tap('Crop');
      await look('crop', 'Cancel');
      await tap('Cancel');
      await tap(/^Child:/);
      await tap('Add child');
      await look('upgrade', 'The free version holds 1 child.');
    },
  },
};
