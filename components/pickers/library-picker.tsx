import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, GAP, GUTTER } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { listArtworks } from '@/core/library/artworks';
import { oldestMadeFirst } from '@/core/library/browse';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { ArtGrid } from '../art/art-grid';
import { FilterBar } from '../art/filter-bar';
import { NothingMatches, SearchBar } from '../art/search-bar';
import { SelectAll, useSelection, type Selection } from '../art/selection';
import { useBrowser } from '../art/use-browser';
import { Appear } from '../ui/appear';
import { Button, IconButton } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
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
  /** What the button does with them. */
  verb?: string;
}

function offering(among?: string[], exclude?: string[]): (id: string) => boolean {
  const allowed = among && new Set(among);
  const excluded = new Set(exclude);
  return (id) => (allowed?.has(id) ?? true) && !excluded.has(id);
}

/** Pieces ticked together go in oldest first, as a book or a show would tell them. */
function usePicks(): Selection {
  const { store } = usePegline();
  const selection = useSelection();
  return {
    ...selection,
    setAll: (ids, selected) => {
      const chosen = new Set(ids);
      const inOrder = oldestMadeFirst(store.getState()).flatMap(({ id }) => (chosen.has(id) ? id : []));
      selection.setAll(inOrder, selected);
    },
  };
}

function Choices({
  exclude,
  among,
  single,
  verb = 'Add',
  close,
}: Omit<PickOptions, 'title'> & { close: Close<string[]> }): ReactNode {
  const styles = useStyles();
  const offers = useMemo(() => offering(among, exclude), [among, exclude]);
  const anyOffered = useRecords((records) => listArtworks(records).some(({ id }) => offers(id)));
  const { query, sections, ids, gridRef, change, clear } = useBrowser(offers);
  const picks = usePicks();

  if (!anyOffered) {
    const [title, message] = exclude?.length
      ? ['Nothing left to add', 'Every piece in your library is here already.']
      : ['No artwork yet', 'Scan or import some pieces first, then choose them here.'];
    return (
      <EmptyState title={title} message={message}>
        <Button label="Go back" kind="soft" onPress={close} />
      </EmptyState>
    );
  }
  return (
    <>
      <SearchBar query={query} onChange={change} />
      <FilterBar query={query} onChange={change} />
      {ids.length === 0 ? (
        <NothingMatches onClear={clear} />
      ) : (
        <ArtGrid
          ref={gridRef}
          sections={sections}
          selection={single ? undefined : picks}
          onPress={(id) => close([id])}
        />
      )}
      {!single && (
        <View style={styles.footer}>
          <SelectAll selection={picks} ids={ids} />
          <Button
            label={`${verb} ${picks.ids.size === 0 ? 'pieces' : counted(picks.ids.size, 'piece')}`}
            disabled={picks.ids.size === 0}
            onPress={() => close([...picks.ids])}
            style={styles.grow}
          />
        </View>
      )}
    </>
  );
}

function LibraryPicker({ title, close, ...options }: PickOptions & { close: Close<string[]> }): ReactNode {
  const styles = useStyles();
  const cancel = (): void => close();
  useSystemBack(cancel);
  return (
    <Appear
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={cancel}
      rise={24}
      style={styles.page}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.grow}>
        <SafeAreaView style={styles.grow}>
          <View style={styles.header}>
            <Text role="heading" variant="sheetTitle" numberOfLines={2} style={styles.grow}>
              {title}
            </Text>
            <IconButton icon="close" ground="inset" label="Close" onPress={cancel} />
          </View>
          <Choices {...options} close={close} />
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Appear>
  );
}

/** Lets the user pick from the Library. Resolves with the ids in the order picked, or undefined. */
export const pickArtworks = (options: PickOptions): Promise<string[] | undefined> =>
  present<string[]>((close) => <LibraryPicker {...options} close={close} />);

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  grow: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 16,
  },
  footer: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
  },
}));
