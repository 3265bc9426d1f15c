import type { ReactNode } from 'react';

import { COLOUR_CHOICES } from '@/core/base/colour';
import { setColour, sharedColour } from '@/core/pictures/colour';
import { usePegline, useRecords } from '@/hooks/pegline';

import { Chip, Chips } from '../ui/chip';
import { useReportError } from '../use-action';
import { COLOUR_NAMES } from './choices';

/** The four choices in a page, for any number of pieces at once. */
export function ColourRow({ ids }: { ids: string[] }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const chosen = useRecords((records) => sharedColour(records, ids));
  return (
    <Chips>
      {COLOUR_CHOICES.map((colour) => (
        <Chip
          key={colour}
          role="radio"
          label={COLOUR_NAMES[colour]}
          selected={colour === chosen}
          onPress={() => setColour(pegline, ids, colour).catch(reportError)}
        />
      ))}
    </Chips>
  );
}
