import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ArtGrid } from '@/components/art/art-grid';
import { FilterBar } from '@/components/art/filter-bar';
import { NothingMatches, SearchBar } from '@/components/art/search-bar';
import { useSelection } from '@/components/art/selection';
import { useBrowser } from '@/components/art/use-browser';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { GAP, GUTTER } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { listArtworks } from '@/core/library/artworks';
import { useRecords } from '@/hooks/pegline';

import { BackupSuggestion } from '../backup/backup-suggestion';
import { LostFilesNotice, RecoveryNotice } from '../backup/recovery-notice';
import { ResumeNotice } from '../scanner/resume-notice';
import { useAdd } from '../scanner/use-add';
import { SelectionButtons, SelectionTools } from './selection-tools';

function Notices(): ReactNode {
  return (
    <View style={styles.notices}>
      <RecoveryNotice />
      <LostFilesNotice />
      <ResumeNotice />
      <BackupSuggestion />
      {/* Brings a gap below the last notice, and none when there is no notice. */}
      <View />
    </View>
  );
}

function EmptyLibrary(): ReactNode {
  const add = useAdd();
  return (
    <Screen tab fill title="Library">
      <Notices />
      <EmptyState
        title="No artwork yet"
        message="Scan a drawing, and Pegline crops and straightens it for you."
      >
        <Button label="Scan" icon="scan-outline" onPress={() => add('single')} />
      </EmptyState>
    </Screen>
  );
}

/** Calls back when pieces have been added behind the Library's back, as by saving a batch. */
function useNewArrivals(onArrival: () => void): void {
  const navigation = useNavigation();
  const newest = useRecords((records) => listArtworks(records)[0]?.createdAt ?? 0);
  const seen = useRef(newest);
  const arrive = useEffectEvent(() => navigation.isFocused() || onArrival());
  useEffect(() => {
    if (newest > seen.current) arrive();
    seen.current = newest;
  }, [newest]);
}

function FullLibrary({ total }: { total: number }): ReactNode {
  const navigation = useNavigation();
  const { query, sections, ids, gridRef, change, clear } = useBrowser();
  const selection = useSelection();
  const ticked = useRecords(({ artworks }) => [...selection.ids].filter((id) => artworks.has(id)));
  const hidden = ticked.length && ticked.length - ids.filter((id) => selection.ids.has(id)).length;
  useScrollToTop(gridRef);
  // An old search would make what was just saved look lost.
  useNewArrivals(clear);

  // Read through a ref, so that a keystroke doesn't hand every cell a new `open`.
  const latest = useRef(query);
  useLayoutEffect(() => {
    latest.current = query;
  }, [query]);
  const open = (id: string): void => {
    Keyboard.dismiss();
    navigation.navigate('Artwork', { id, query: latest.current });
  };

  const count = `${ids.length < total ? `${ids.length.toLocaleString('en')} of ` : ''}${counted(total, 'piece')}`;
  const selected = `${ticked.length.toLocaleString('en')} selected${hidden ? `, ${hidden.toLocaleString('en')} hidden` : ''}`;
  return (
    <Screen
      tab
      fill
      title="Library"
      subtitle={selection.active ? selected : count}
      actions={<SelectionButtons selection={selection} shown={ids} />}
    >
      <SearchBar query={query} onChange={change} />
      {selection.active ? (
        <View style={styles.tools}>
          <SelectionTools ids={ticked} hidden={hidden} onDeleted={selection.end} />
        </View>
      ) : (
        <FilterBar query={query} onChange={change} />
      )}
      {ids.length === 0 ? (
        <NothingMatches onClear={clear} />
      ) : (
        <ArtGrid
          ref={gridRef}
          sections={sections}
          selection={selection.active ? selection : undefined}
          onPress={open}
          onHold={selection.toggle}
          ListHeaderComponent={Notices}
        />
      )}
    </Screen>
  );
}

export function LibraryScreen(): ReactNode {
  const total = useRecords((records) => listArtworks(records).length);
  return total === 0 ? <EmptyLibrary /> : <FullLibrary total={total} />;
}

const styles = StyleSheet.create({
  notices: { gap: GAP, paddingHorizontal: GUTTER },
  // As tall as the filter bar that it replaces, so the grid stays put under the finger.
  tools: { paddingHorizontal: GUTTER, paddingVertical: 7 },
});
