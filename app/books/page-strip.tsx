import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContentWidth } from '@/components/art/grid-geometry';
import { Touchable } from '@/components/ui/touchable';
import { COLUMN_WIDTH, GUTTER, TOUCH } from '@/constants/theme';
import { fitInside } from '@/core/base/geometry';
import type { BookEntry, BookPiece } from '@/core/books/contents';
import { layOutCover } from '@/core/books/cover/cover';
import { layOutPage, UNMARKED } from '@/core/books/layout/pages';
import { around, centreOf, type Box } from '@/core/books/page';
import { pageSizeOf } from '@/core/books/paper';
import type { BookPlan, PlannedPage } from '@/core/books/plan';

import { Leaf } from './leaf';
import { pageName } from './leaves';
import { placed } from './page-view';

const BETWEEN_SPREADS = 14;
/** The most that one page takes of the column's width and of the window's height. */
const SHARE = { width: 0.74, height: 0.27 };

interface Props {
  plan: BookPlan;
  /** Without these, the pages are only to look at. */
  onOpen?(entry: BookEntry): void;
  onOpenCover?(): void;
}

/** The pieces in a page's pictures, in the same order. */
function piecesOn(planned: PlannedPage): BookPiece[] {
  if (planned.kind === 'stories') return planned.parts.flatMap(({ piece }) => piece ?? []);
  return 'pieces' in planned ? planned.pieces : [];
}

function StripPage({
  plan,
  planned,
  width,
  onOpen,
}: Props & { planned: PlannedPage; width: number }): ReactNode {
  const page = layOutPage(plan, planned, UNMARKED);
  const scale = width / page.width;
  const isRight = planned.number % 2 === 1;
  const text = planned.kind === 'text' && plan.contents.entries.find(({ id }) => id === planned.id);
  const thumbSized = (box: Box): Box =>
    around(centreOf(box), {
      width: Math.max(box.width, TOUCH / scale),
      height: Math.max(box.height, TOUCH / scale),
    });
  return (
    <View style={(!isRight || planned.number === 1) && styles.opensSpread}>
      <Leaf page={page} width={width} name={pageName(planned)} fold={isRight ? 'left' : 'right'}>
        {onOpen &&
          piecesOn(planned).map((piece, at) => (
            <Touchable
              key={piece.id}
              aria-label={`Edit ${piece.artwork.title || 'Untitled'}`}
              onPress={() => onOpen(piece)}
              style={placed(thumbSized(page.pictures[at].box), scale)}
            />
          ))}
        {onOpen && text && (
          <Touchable
            aria-label={`Edit the words on page ${planned.number}`}
            onPress={() => onOpen(text)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Leaf>
    </View>
  );
}

/** The cover and every page, facing as they will be bound, to swipe through. It reaches past its parent's gutters. */
export function PageStrip({ plan, onOpen, onOpenCover }: Props): ReactNode {
  const { contents } = plan;
  const column = Math.min(useContentWidth(), COLUMN_WIDTH - 2 * GUTTER);
  const room = { width: column * SHARE.width, height: useWindowDimensions().height * SHARE.height };
  const { width } = fitInside(pageSizeOf(contents.book), room);
  return (
    <FlatList
      horizontal
      tabIndex={0}
      testID="page-strip"
      data={plan.pages}
      keyExtractor={({ number }) => String(number)}
      initialNumToRender={4}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pages}
      ListHeaderComponent={
        <Leaf
          page={layOutCover(contents, UNMARKED)}
          width={width}
          name={contents.book.exportAs === 'pages' ? 'Cover (not in PDF)' : 'Front cover'}
        >
          {onOpenCover && (
            <Touchable aria-label="Edit the cover" onPress={onOpenCover} style={StyleSheet.absoluteFill} />
          )}
        </Leaf>
      }
      renderItem={({ item }) => <StripPage plan={plan} planned={item} width={width} onOpen={onOpen} />}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER, flexGrow: 0 },
  pages: { paddingHorizontal: GUTTER, paddingTop: 4 },
  opensSpread: { paddingLeft: BETWEEN_SPREADS },
});
