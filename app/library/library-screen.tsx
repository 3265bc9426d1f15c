import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ArtGrid } from '@/components/art/art-grid';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { listArtworks } from '@/core/library/artworks';
import { useRecords } from '@/hooks/pegline';

export function LibraryScreen(): ReactNode {
  const navigation = useNavigation();
  const ids = useRecords((records) => listArtworks(records).map(({ id }) => id));
  return (
    <Screen tab fill title="Library">
      {ids.length > 0 ? (
        <ArtGrid ids={ids} onPress={(id) => navigation.navigate('Artwork', { id })} />
      ) : (
        <EmptyState
          title="No artwork yet"
          message="Scan a drawing, and Pegline crops and straightens it for you."
        >
          <Button
            label="Scan"
            icon="scan-outline"
            onPress={() => navigation.navigate('Scanner', { mode: 'single' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
