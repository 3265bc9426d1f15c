import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { SHADOW } from '@/constants/theme';
import { fitInside, type Size } from '@/core/base/geometry';
import { pagesIn, type BookContents } from '@/core/books/contents';
import { layOutCover } from '@/core/books/cover';
import { layOutPage, type Edition } from '@/core/books/layout';
import { editionOf } from '@/core/books/volumes';
import { useIsPro } from '@/hooks/pegline';

import { BookGone } from './book-gone';
import { ExportBar } from './export-bar';
import { PagePager } from './page-pager';
import { PageView } from './page-view';
import { useBook } from './use-book';
import { useExportChoice } from './use-export';

interface LeafProps {
  contents: BookContents;
  edition: Edition;
  /** 0 is the cover. */
  number: number;
  room: Size;
}

function Leaf({ contents, edition, number, room }: LeafProps): ReactNode {
  const page = number === 0 ? layOutCover(contents, edition) : layOutPage(contents, number - 1, edition);
  const { width } = fitInside(page, { width: room.width * 0.92, height: room.height * 0.96 });
  const words = page.texts.map(({ lines }) => lines.join(' '));
  return (
    <View accessible role="img" testID="preview-page" aria-label={words.join('. ')} style={styles.leaf}>
      <PageView page={page} width={width} />
    </View>
  );
}

export function BookPreviewScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const contents = useBook(route.params.id);
  const { kind } = useExportChoice(route.params.id);
  const edition = editionOf(kind, useIsPro());
  if (!contents) return <BookGone />;

  const pages = pagesIn(contents);
  const cover = kind === 'pages' ? 'Cover (not in PDF)' : 'Cover';
  return (
    <Screen fill title="Preview" footer={<ExportBar contents={contents} />}>
      <PagePager
        count={1 + pages}
        labelOf={(number) => (number === 0 ? cover : `Page ${number} of ${pages}`)}
        renderPage={(number, room) => (
          <Leaf contents={contents} edition={edition} number={number} room={room} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  leaf: { boxShadow: `${SHADOW.paper}, ${SHADOW.card}` },
});
