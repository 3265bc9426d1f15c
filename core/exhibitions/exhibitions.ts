import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import { checked, textRule } from '../base/rules';
import { counted } from '../base/words';
import { createLimited } from '../pro/limits';
import { derived } from '../storage/derived';
import type { Exhibition } from '../storage/records';
import type { Storage } from '../storage/storage';

export const SLIDE_SECONDS = { min: 3, usual: 5, max: 15 };

const SECONDS_HINT = `Choose from ${SLIDE_SECONDS.min} to ${SLIDE_SECONDS.max} seconds.`;

export const exhibitionRule = z.object({
  name: textRule(60, 'Enter a name.'),
  slideSeconds: z.int(SECONDS_HINT).min(SLIDE_SECONDS.min, SECONDS_HINT).max(SLIDE_SECONDS.max, SECONDS_HINT),
  showCaptions: z.boolean(),
  playVoiceNotes: z.boolean().optional(),
});

export type ExhibitionEdit = Partial<z.infer<typeof exhibitionRule>>;

export const listExhibitions = derived(['exhibitions'], ({ exhibitions }) =>
  orderBy([...exhibitions.values()], 'createdAt', 'desc'),
);

export function createExhibition(storage: Storage, name: string): Promise<Exhibition> {
  return storage.store.write((tx) => {
    const fields = checked(exhibitionRule, { name, slideSeconds: SLIDE_SECONDS.usual, showCaptions: true });
    return createLimited(storage, tx, 'exhibitions', fields);
  });
}

export function updateExhibition({ store }: Storage, id: string, edit: ExhibitionEdit): Promise<void> {
  return store.write((tx) => tx.update('exhibitions', id, checked(exhibitionRule.partial(), edit)), {
    showAtOnce: true,
  });
}

/** "14 pieces · 1 min 10 s": its size, and how long it takes to go round once. */
export function describeExhibition(pieces: number, slideSeconds: number): string {
  if (pieces === 0) return 'Empty';
  const seconds = pieces * slideSeconds;
  const parts = {
    h: Math.floor(seconds / 3600),
    min: Math.floor(seconds / 60) % 60,
    s: seconds < 3600 ? seconds % 60 : 0,
  };
  const time = Object.entries(parts).flatMap(([unit, amount]) => (amount > 0 ? `${amount} ${unit}` : []));
  return `${counted(pieces, 'piece')} · ${time.join(' ')}`;
}
