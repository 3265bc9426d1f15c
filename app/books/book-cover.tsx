import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOW } from '@/constants/theme';
import { fitInside, type Size } from '@/core/base/geometry';
import type { BookContents } from '@/core/books/contents';
import { layOutCover } from '@/core/books/cover/cover';
import { UNMARKED } from '@/core/books/layout/pages';
import { INK } from '@/core/books/page';
import { pageSizeOf } from '@/core/books/paper';
import { themedStyles } from '@/hooks/theme';

import { PageView } from './page-view';

/** How far the leaves stand out beyond the cover. */
const LEAVES = 5;

/** The cover as a closed book, with its spine, hinge and the edge of its leaves. */
export function BookCover({ contents, room }: { contents: BookContents; room: Size }): ReactNode {
  const styles = useStyles();
  const { width, height } = fitInside(pageSizeOf(contents.book), room);
  const spine = Math.min(width, height) * 0.055;
  return (
    <View aria-hidden style={{ width }}>
      <View style={styles.leaves} />
      <View style={[styles.leaves, styles.upperLeaves]} />
      <View style={styles.board}>
        <View style={styles.face}>
          <PageView page={layOutCover(contents, UNMARKED)} width={width - LEAVES} />
          <View style={[styles.strip, styles.spine, { width: spine }]} />
          <View style={[styles.strip, styles.groove, { left: spine - 1 }]} />
          <View style={[styles.strip, styles.gleam, { left: spine }]} />
        </View>
      </View>
    </View>
  );
}

const CORNERS = { borderRadius: 3, borderTopRightRadius: 6, borderBottomRightRadius: 6 };

const useStyles = themedStyles((colors) => ({
  leaves: {
    ...CORNERS,
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderColor: INK.rule,
    backgroundColor: INK.paper,
  },
  upperLeaves: { top: 2, bottom: 2, right: LEAVES / 2 },
  board: { ...CORNERS, marginRight: LEAVES, boxShadow: `${SHADOW.paper}, ${SHADOW.button}` },
  face: { ...CORNERS, overflow: 'hidden' },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 1 },
  spine: { backgroundColor: colors.scrim, opacity: 0.16 },
  groove: { backgroundColor: colors.scrim, opacity: 0.2 },
  gleam: { backgroundColor: INK.paper, opacity: 0.6 },
}));
