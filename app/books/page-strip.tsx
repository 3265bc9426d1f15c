import chunk from 'lodash/chunk';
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
/** The most that a page takes of the column's width, which lets the next spread peep in. */
const WIDTH_SHARE = 0.47;
/** The most that the strip's pages take of the window's height. */
const HEIGHT_SHARE = 0.46;
/** Two spreads stand one above the other, unless their pages would be narrower than this. */
const NARROWEST = 125;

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
  );
}

/** The cover and every page, facing as they will be bound, to swipe through. It reaches past its parent's gutters. */
export function PageStrip({ plan, onOpen, onOpenCover }: Props): ReactNode {
  const { contents } = plan;
  const column = Math.min(useContentWidth(), COLUMN_WIDTH - 2 * GUTTER);
  const height = useWindowDimensions().height * HEIGHT_SHARE;
  const widthIn = (rows: number): number =>
    fitInside(pageSizeOf(contents.book), { width: column * WIDTH_SHARE, height: height / rows }).width;
  const rows = widthIn(2) < NARROWEST ? 1 : 2;
  const width = widthIn(rows);
  const cover = (
    <Leaf
      key="cover"
      page={layOutCover(contents, UNMARKED)}
      width={width}
      name={contents.book.exportAs === 'pages' ? 'Cover (not in PDF)' : 'Front cover'}
    >
      {onOpenCover && (
        <Touchable aria-label="Edit the cover" onPress={onOpenCover} style={StyleSheet.absoluteFill} />
      )}
    </Leaf>
  );
  return (
    <FlatList
      horizontal
      tabIndex={0}
      testID="page-strip"
      // The cover stands to the left of page 1.
      data={chunk([null, ...plan.pages], 2 * rows)}
      initialNumToRender={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pages}
      renderItem={({ item }) => (
        <View style={styles.column}>
          {chunk(item, 2).map((spread, row) => (
            <View key={row} style={styles.spread}>
              {spread.map((planned) =>
                planned ? (
                  <StripPage
                    key={planned.number}
                    plan={plan}
                    planned={planned}
                    width={width}
                    onOpen={onOpen}
                  />
                ) : (
                  cover
                ),
              )}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER, flexGrow: 0 },
  pages: { paddingLeft: GUTTER, paddingRight: GUTTER - BETWEEN_SPREADS, paddingTop: 4 },
  column: { gap: 8, paddingRight: BETWEEN_SPREADS },
  spread: { flexDirection: 'row' },
});
