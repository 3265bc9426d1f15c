import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildPicker } from '@/components/pickers/child-picker';
import { DatePicker } from '@/components/pickers/date-picker';
import { SavingField } from '@/components/saving-field';
import { Chip, Chips } from '@/components/ui/chip';
import { listAlbums } from '@/core/library/albums';
import { artworkRule, editArtworks, type ArtworkEdit } from '@/core/library/artworks';
import type { Artwork } from '@/core/storage/records';
import { itemId } from '@/core/storage/relations';
import { usePegline, useRecords } from '@/hooks/pegline';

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
  const pegline = usePegline();
  const albums = useRecords((records) =>
    listAlbums(records).filter((album) => records.albumItems.has(itemId(album.id, id))),
  );
  const albumNames = albums.map(({ name }) => name).join(', ') || 'No album';
  const edit = (change: ArtworkEdit): Promise<void> => editArtworks(pegline, [id], change);

  return (
    <View style={styles.fields}>
      <VoiceNoteCard artworkId={id} />
      <SavingField
        label="Title"
        placeholder="What is it called?"
        enterKeyHint="done"
        value={artwork.title}
        rule={artworkRule.shape.title}
        onSave={(title) => edit({ title })}
        onUnsaved={onUnsaved}
      />
      <Chips>
        <ChildPicker value={artwork.childId} onChange={(childId) => edit({ childId })} />
        <DatePicker value={artwork.madeOn} onChange={(madeOn) => edit({ madeOn })} />
        <Chip
          label={albumNames}
          spokenLabel={`Albums: ${albumNames}`}
          icon="albums-outline"
          trailingIcon="chevron-down"
          onPress={() => editAlbumsOf([id])}
        />
      </Chips>
      <SavingField
        multiline
        label="Note"
        placeholder="What did they say about it?"
        value={artwork.note}
        rule={artworkRule.shape.note}
        onSave={(note) => edit({ note })}
        onUnsaved={onUnsaved}
      />
      <TagEditor artwork={artwork} onUnsaved={onUnsaved} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, marginTop: 4 },
});
