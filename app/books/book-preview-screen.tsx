import type { StaticScreenProps } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useContentWidth } from '@/components/art/grid-geometry';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER } from '@/constants/theme';
import { bindingOf } from '@/core/books/binding';
import { pageSizeOf } from '@/core/books/paper';
import { planOf, type BookPlan } from '@/core/books/plan';
import { useIsPro } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { BookGone } from './book-gone';
import { lookClosely } from './close-look';
import { ExportBar } from './export-bar';
import { Leaf } from './leaf';
import { coverSideOf, sideOf, wordsOn, type Side } from './leaves';
import { useBook } from './use-book';

/** Facing pages are small on a phone, so they reach nearer to its edges than text does. */
const EDGE = 10;

interface LeafProps {
  side: Side;
  /** Screen points to a printed one. */
  scale: number;
  fold?: 'left' | 'right';
  /** For a whole cover: how far its two creases are from its ends. */
  creasesAt?: number;
  onPress(side: Side): void;
}

function PreviewLeaf({ side, scale, fold, creasesAt, onPress }: LeafProps): ReactNode {
  const styles = useStyles();
  const page = side.layOut();
  return (
    <Leaf page={page} width={page.width * scale} name={side.name} fold={fold}>
      {creasesAt !== undefined && (
        <View style={[styles.spine, { left: creasesAt - 1, right: creasesAt - 1 }]} />
      )}
      <Touchable
        testID="preview-page"
        aria-label={`${side.name}. ${wordsOn(page)}`}
        accessibilityHint="Enlarges it"
        onPress={() => onPress(side)}
        style={StyleSheet.absoluteFill}
      />
    </Leaf>
  );
}

function Spreads({ plan }: { plan: BookPlan }): ReactNode {
  const styles = useStyles();
  const edition = { watermark: !useIsPro() };
  const width = useContentWidth() / 2 + GUTTER - EDGE;
  const size = pageSizeOf(plan.contents.book);
  const scale = width / size.width;
  const isBound = !!bindingOf(plan.contents.book);

  const cover = coverSideOf(plan, edition);
  const inside = plan.pages.map((planned) => sideOf(plan, planned, edition));
  const sides = cover ? [cover, ...inside] : inside;
  const open = (side: Side): void => void lookClosely(sides, sides.indexOf(side));

  const facing = (side: Side | undefined, fold: 'left' | 'right'): ReactNode =>
    side ? (
      <PreviewLeaf side={side} scale={scale} fold={fold} onPress={open} />
    ) : (
      <View style={[{ width, height: size.height * scale }, isBound && styles.endpaper]}>
        {isBound && (
          <Text variant="meta" color="secondary" centred>
            Inside the cover
          </Text>
        )}
      </View>
    );

  return (
    <FlatList
      testID="spreads"
      // Page 1 is a right-hand page.
      data={chunk([undefined, ...inside], 2)}
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={styles.spreads}
      ListHeaderComponent={
        cover && (
          <PreviewLeaf side={cover} scale={scale} creasesAt={isBound ? width : undefined} onPress={open} />
        )
      }
      renderItem={({ item: [left, right] }) => (
        <View style={styles.spread}>
          {facing(left, 'right')}
          {facing(right, 'left')}
        </View>
      )}
    />
  );
}

export function BookPreviewScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const contents = useBook(route.params.id);
  if (!contents) return <BookGone />;
  const plan = planOf(contents);
  return (
    <Screen fill title="Preview" subtitle="Tap a page to read it closely" footer={<ExportBar plan={plan} />}>
      <Spreads plan={plan} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  spreads: { alignItems: 'center', paddingTop: 4, paddingBottom: GUTTER },
  spread: { flexDirection: 'row', paddingTop: 14 },
  endpaper: { justifyContent: 'center', backgroundColor: colors.inset },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.scrim,
    opacity: 0.4,
  },
}));
