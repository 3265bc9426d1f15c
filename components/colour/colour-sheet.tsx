import type { ReactNode } from 'react';

import { present } from '../ui/overlays';
import { Sheet } from '../ui/sheet';
import { ColourRow } from './colour-row';

function ColourSheet({ ids, onClose }: { ids: string[]; onClose(): void }): ReactNode {
  return (
    <Sheet title="Colour" onClose={onClose}>
      <ColourRow ids={ids} />
    </Sheet>
  );
}

/** Lets the user choose the colour of saved pieces or drafts. A choice is saved as it is made. */
export const chooseColour = (ids: string[]): Promise<unknown> =>
  present((close) => <ColourSheet ids={ids} onClose={close} />);
