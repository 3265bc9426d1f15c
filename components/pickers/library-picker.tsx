import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { GAP, GUTTER } from '@/constants/theme';
import { listArtworks } from '@/core/library/artworks';
import { counted } from '@/core/words';
import { useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { ArtGrid } from '../art/art-grid';
import { ButtonRow, IconButton } from '../ui/button';
import { present, useSystemBack, type Close } from '../ui/overlays';
import { Text } from '../ui/text';

export interface PickOptions {
  title: string;
  /** Pieces that the list already has. */
  exclude?: string[];
  /** Offers only these, as when choosing a cover. */
  among?: string[];
  /** The first tap answers. */
  single?: boolean;
}

function LibraryPicker({
  title,
  exclude,
  among,
  single,
  close,
}: PickOptions & { close: Close<string[]> }): ReactNode {
  const styles = useStyles();
  const all = useRecords(listArtworks).map(({ id }) => id);
  const ids = (among ?? all).filter((id) => !exclude?.includes(id));
  const [picked, setPicked] = useState<string[]>([]);
  useSystemBack(close);
  return (
    <SafeAreaView role="dialog" aria-modal aria-label={title} style={styles.page}>
      <View style={[styles.bar, styles.header]}>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={close} />
      </View>
      <ArtGrid
        ids={ids}
        selectedIds={single ? undefined : picked}
        onPress={(id) => (single ? close([id]) : setPicked(xor(picked, [id])))}
      />
      {!single && (
        <View style={styles.bar}>
          <ButtonRow
            buttons={[
              { label: 'Select all', kind: 'quiet', onPress: () => setPicked(ids) },
              {
                label: `Add ${counted(picked.length, 'piece')}`,
                disabled: picked.length === 0,
                onPress: () => close(picked),
              },
            ]}
          />
        </View>
      )}
    </SafeAreaView>
  );
}

/** Lets the user pick from the Library. Resolves with the ids in the order picked, or undefined. */
export const pickArtworks = (options: PickOptions): Promise<string[] | undefined> =>
  present<string[]>((close) => <LibraryPicker {...options} close={close} />);

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { paddingHorizontal: GUTTER, paddingVertical: GAP },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
