import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Appear } from '@/components/ui/appear';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { counted } from '@/core/base/words';
import type { ExportedFile } from '@/core/books/export';
import { PAPER_NAMES } from '@/core/books/paper';
import { formatBytes } from '@/core/storage/storage-used';
import { useServices } from '@/hooks/services';

import { BookCover } from './book-cover';
import { BookGone } from './book-gone';
import { useBook } from './use-book';

const SHARE_LABELS: Record<ExportedFile['part'], string> = {
  book: 'Share PDF',
  pages: 'Share the pages',
  cover: 'Share the cover',
};

export function BookReadyScreen({
  route,
}: StaticScreenProps<{ id: string; files: ExportedFile[] }>): ReactNode {
  const { id, files } = route.params;
  const navigation = useNavigation();
  const { share } = useServices();
  const { height } = useWindowDimensions();
  const { run } = useAction();
  const contents = useBook(id);
  if (!contents) return <BookGone />;

  const paper = PAPER_NAMES[contents.book.paper];
  const advice =
    files.length === 1
      ? 'Print it, save it or send it to someone who will love it.'
      : `Save both files and upload them to your print service. Choose ${paper}, perfect bound.`;
  return (
    <Screen title="Your book is ready">
      <View style={styles.stage}>
        <Appear rise={24} duration={500} style={styles.book}>
          <BookCover contents={contents} width={Math.min(260, height * 0.26)} />
        </Appear>
        <Text variant="label" centred>
          {[counted(files[0].pages, 'page'), paper, formatBytes(sumBy(files, 'bytes'))].join(' · ')}
        </Text>
        <Text color="secondary" centred style={styles.advice}>
          {advice}
        </Text>
      </View>
      {files.map(({ part, path }) => (
        <Button
          key={part}
          icon="share-outline"
          label={SHARE_LABELS[part]}
          onPress={() => run(() => share(path, 'application/pdf'))}
        />
      ))}
      <Button kind="quiet" label="Done" onPress={() => navigation.dispatch(StackActions.popToTop())} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, paddingBottom: 12 },
  book: { marginBottom: 24 },
  advice: { maxWidth: 320 },
});
