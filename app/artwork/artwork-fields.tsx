import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Chips } from '@/components/ui/chip';
import { listAlbums } from '@/core/library/albums';
import type { Artwork } from '@/core/storage/records';
import { itemId } from '@/core/storage/relations';
import { useRecords } from '@/hooks/pegline';

import { editAlbumsOf } from '../library/piece-actions';
import { VoiceNoteCard } from '../voice/voice-note-card';
import { TagEditor } from './tag-editor';

interface Props {
  artwork: Artwork;
  /** Each text field reports here when it comes to hold unsaved text, and when it no longer does. */
  onUnsaved(unsaved: boolean): void;
}

export function ArtworkFields({ artwork, onUnsaved }: Props): ReactNode {
  const { id } = artwork;
  const albums = useRecords((records) =>
    listAlbums(records).filter((album) => records.albumItems.has(itemId(album.id, id))),
  );
  const albumNames = albums.map(({ name }) => name).join(', ') || 'No album';

  return (
    <View style={styles.fields}>
      <VoiceNoteCard artworkId={id} />
      <Chips>
        <Chip
          label={albumNames}
          spokenLabel={`Albums: ${albumNames}`}
          icon="albums-outline"
          trailingIcon="chevron-down"
          onPress={() => editAlbumsOf([id])}
        />
      </Chips>
      <TagEditor artwork={artwork} onUnsaved={onUnsaved} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16 },
});
