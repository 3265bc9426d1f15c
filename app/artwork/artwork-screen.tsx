import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ArtPicture } from '@/components/art/art-picture';
import { SavingField } from '@/components/saving-field';
import { Screen } from '@/components/ui/screen';
import { artworkRule, editArtworks } from '@/core/library/artworks';
import { usePegline, useRecords } from '@/hooks/pegline';

export function ArtworkScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const pegline = usePegline();
  const title = useRecords(({ artworks }) => artworks.get(id)?.title ?? '');
  return (
    <Screen title={title || 'Untitled'}>
      <ArtPicture full id={id} box={{ width: 272, height: 272 }} />
      <SavingField
        label="Title"
        value={title}
        rule={artworkRule.shape.title}
        onSave={(text) => editArtworks(pegline, [id], { title: text })}
      />
    </Screen>
  );
}
