import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';

import { pickArtworks } from '@/components/pickers/library-picker';
import { Button } from '@/components/ui/button';
import { choose, type Option } from '@/components/ui/dialogs';
import { present, type Close } from '@/components/ui/overlays';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { yearOf } from '@/core/base/made-on';
import { counted } from '@/core/base/words';
import { oldestFirst, piecesOfAlbums } from '@/core/books/sources';
import { listAlbums } from '@/core/library/albums';
import { listYears } from '@/core/library/browse';
import { listChildren } from '@/core/library/children';
import type { Pegline } from '@/core/pegline';
import type { Artwork } from '@/core/storage/records';
import type { Snapshot } from '@/core/storage/snapshot';

/** Pieces for a book, and a title that suits them. */
interface Source {
  title: string;
  artworkIds: string[];
}

const ANY_TITLE = 'Our art book';

interface AlbumsSheetProps {
  records: Snapshot;
  exclude: string[];
  close: Close<Source>;
}

function AlbumsSheet({ records, exclude, close }: AlbumsSheetProps): ReactNode {
  const [picked, setPicked] = useState<string[]>([]);
  const piecesOf = (albumIds: string[]): string[] => difference(piecesOfAlbums(records, albumIds), exclude);
  const artworkIds = piecesOf(picked);
  const title = (picked.length === 1 && records.albums.get(picked[0])?.name) || ANY_TITLE;
  return (
    <Sheet
      title="Which albums?"
      onClose={close}
      footer={
        <Button
          label={`Add ${counted(artworkIds.length, 'piece')}`}
          disabled={artworkIds.length === 0}
          onPress={() => close({ title, artworkIds })}
        />
      }
    >
      {listAlbums(records).map(({ id, name }) => (
        <Row
          key={id}
          role="checkbox"
          label={name}
          detail={counted(piecesOf([id]).length, 'piece')}
          checked={picked.includes(id)}
          onPress={() => setPicked(xor(picked, [id]))}
        />
      ))}
    </Sheet>
  );
}

type SourceOption = Option<Source | 'albums' | 'year' | 'pick'>;

/** Asks which pieces to add, leaving out those in `exclude`. Resolves with undefined if the user backs out. */
export async function pickSource(
  { store }: Pegline,
  question: string,
  exclude: string[] = [],
): Promise<Source | undefined> {
  const records = store.getState();
  // With no art yet there is nothing to ask: the book starts empty, and its editor says what to do.
  if (records.artworks.size === 0) return { title: ANY_TITLE, artworkIds: [] };

  const group = (
    row: Omit<SourceOption, 'value'>,
    title: string,
    matches: (artwork: Artwork) => boolean,
  ): Option<Source>[] => {
    const artworkIds = difference(oldestFirst(records, matches), exclude);
    if (artworkIds.length === 0) return [];
    return [{ ...row, detail: counted(artworkIds.length, 'piece'), value: { title, artworkIds } }];
  };
  const albums: SourceOption = {
    value: 'albums',
    label: 'Albums',
    detail: 'One or several',
    icon: 'albums-outline',
  };
  const years = listYears(records).flatMap((year) =>
    group(
      { label: String(year), icon: 'calendar-outline' },
      `Our art, ${year}`,
      ({ madeOn }) => yearOf(madeOn) === year,
    ),
  );
  const aYear: SourceOption = {
    value: 'year',
    label: 'A year',
    detail: 'All that was made in it',
    icon: 'calendar-outline',
  };
  const first = await choose<SourceOption['value']>(question, [
    ...group({ label: 'All pieces', icon: 'images-outline' }, ANY_TITLE, () => true),
    ...group({ label: 'Favourites', icon: 'heart-outline' }, 'Our favourites', ({ favourite }) => favourite),
    ...listChildren(records).flatMap(({ id, name }) =>
      group({ label: name, icon: 'person-outline' }, `The art of ${name}`, ({ childId }) => childId === id),
    ),
    ...(years.length > 0 ? [aYear] : []),
    ...(records.albums.size > 0 ? [albums] : []),
    {
      value: 'pick',
      label: 'Choose pieces',
      detail: 'Pick them from your Library',
      icon: 'hand-left-outline',
    },
  ]);
  const choice = first === 'year' ? await choose('Which year?', years) : first;

  if (choice === 'albums') {
    return present<Source>((close) => <AlbumsSheet records={records} exclude={exclude} close={close} />);
  }
  if (choice !== 'pick') return choice;
  const artworkIds = await pickArtworks({ title: 'Choose pieces', exclude });
  return artworkIds && { title: ANY_TITLE, artworkIds };
}
