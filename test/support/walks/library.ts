import type { Visitor } from './visitor';

export const LIBRARY_WALKS = {
  'a first launch': {
    start: { firstLaunch: true },
    async walk({ tap, look }: Visitor) {
      await look('welcome', 'Welcome to Pegline');
      await tap('Continue');
      await look('first-child', 'Who’s the artist?');
      await tap('Skip');
      await look('library-empty', 'No artwork yet');
      for (const tab of ['Albums', 'Books', 'Exhibitions']) {
        await tap(tab, 'tab');
        await look(`${tab.toLowerCase()}-empty`, `No ${tab.toLowerCase()} yet`);
      }
    },
  },
  organizing: {
    start: { pro: true, samples: { pieces: 18 } },
    async walk({ tap, hold, type, look }: Visitor) {
      await look('library', '18 pieces');
      await tap(/^Our house,/);
      await look('artwork', 'Re-crop');
      await tap('Card with its caption');
      await look('card', 'Share as a card');
      await tap('Close');
      await tap('Colour');
      await look('colour', 'White paper');
      await tap('Close');
      await tap('Re-crop');
      await look('recrop', 'Cancel');
      await tap('Cancel');
      await tap('Back');
      await hold(/^Our house,/);
      await look('selection', /1 selected/);
      await tap('Delete');
      await look('delete', /^Delete .*\?$/);
      await tap('Cancel');
      await tap('Stop selecting');
      await type('Search', 'zeppelin');
      await look('no-match', 'Nothing matches');
      await tap('Albums', 'tab');
      await look('albums', 'Kindergarten');
      await tap(/^Fridge door/);
      await look('album', 'Make a book');
      await tap('Add artwork');
      await look('picker', 'Select all');
    },
  },
  'a slip': {
    start: { pro: true, samples: { pieces: 6 } },
    async walk({ tap, look }: Visitor) {
      await tap('Settings', 'tab');
      await tap(/^Children/);
      await tap('Delete Søren');
      await tap(/^Delete the artwork too/);
      await tap('Delete');
      await look('undo', 'Søren deleted');
      await tap('Back');
      await tap(/^Recently Deleted/);
      await look('recently-deleted', 'Child, with 3 pieces');
      await tap('More');
      await tap('Restore all');
      await look('recently-deleted-empty', 'Nothing deleted');
    },
  },
  'exhibitions and settings': {
    start: { pro: true, samples: { pieces: 6 } },
    async walk({ tap, type, look }: Visitor) {
      await tap('Exhibitions', 'tab');
      await tap('New exhibition');
      await tap('Create');
      await look('form-error', 'Enter a name.');
      await type('Exhibition name', 'Sunday at Grandma’s');
      await tap('Create');
      await tap('Add pieces');
      await tap('Select all');
      await tap('Add 6 pieces');
      await look('exhibition', 'Captions');
      await tap('Play');
      await tap('Pause');
      await look('title-slide', 'An exhibition');
      await tap('Next piece');
      await look('slideshow', /^Paused · \d of 6/);
      await tap('Exit slideshow');
      await tap('Back');
      await look('exhibitions', 'Sunday at Grandma’s');
      await tap('Settings', 'tab');
      await look('settings', 'Default paper');
      await tap(/^Children/);
      await look('children', 'Søren');
      await tap('Edit Zoë');
      await look('child-form', 'Edit child');
      await tap('Cancel');
      await tap('Back');
      await tap(/^Backup/);
      await look('backup', 'No backup yet');
    },
  },
};
