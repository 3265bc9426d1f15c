import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Appear } from '@/components/ui/appear';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { GAP, SHADOW } from '@/constants/theme';
import { fitInside, type Size } from '@/core/base/geometry';
import { counted } from '@/core/base/words';
import { bindingOf, BINDINGS, spineOf } from '@/core/books/binding';
import { layOutPage } from '@/core/books/layout/pages';
import { measuresOf, PAPER_NAMES } from '@/core/books/paper';
import { planOf, type BookPlan } from '@/core/books/plan';
import type { ExportedFile } from '@/core/books/write-book';
import type { Binding } from '@/core/storage/records';
import { formatBytes } from '@/core/storage/storage-used';
import { useIsPro } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';
import { themedStyles } from '@/hooks/theme';

import { BookCover } from './book-cover';
import { BookGone } from './book-gone';
import { EXPORT_KINDS } from './names';
import { PageView } from './page-view';
import { useBook } from './use-book';
import { useFinishedExport } from './use-export';

const SHARE_LABELS: Record<ExportedFile['part'], string> = {
  book: 'Share PDF',
  pages: 'Share the pages',
  cover: 'Share the cover',
};

/** What the file begins with. */
function Front({ plan, room }: { plan: BookPlan; room: Size }): ReactNode {
  const styles = useStyles();
  const watermark = !useIsPro();
  if (plan.contents.book.exportAs !== 'pages') return <BookCover contents={plan.contents} room={room} />;
  const page = layOutPage(plan, plan.pages[0], { watermark });
  return (
    <View testID="first-page" style={styles.paper}>
      <PageView page={page} width={fitInside(page, room).width} />
    </View>
  );
}

function HowToOrder({ plan: { contents, pages }, binding }: { plan: BookPlan; binding: Binding }): ReactNode {
  const styles = useStyles();
  const { book } = contents;
  const { name, tradeName } = BINDINGS[binding];
  const spine = spineOf(book, pages.length);
  const steps = [
    'Save both files, and start a book at a print service such as Lulu.',
    `Upload the pages. Choose ${PAPER_NAMES[book.paper]}${book.landscape ? ' landscape' : ''} (${measuresOf(book)}), with bleed.`,
    `Choose ${name} (${tradeName}), and the best colour ${pages.some(({ kind }) => kind === 'drawing') ? 'on uncoated paper, which takes crayon' : 'on coated paper'}.`,
    `Upload the cover as it is.${spine ? ` Its spine is ${round(spine.inches, 3)} in.` : ''}`,
  ];
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        How to order it
      </Text>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Text variant="smallLabel" color="accent">
            {index + 1}
          </Text>
          <Text variant="small" style={styles.words}>
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function Ready({ plan, files }: { plan: BookPlan; files: ExportedFile[] }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { share } = useServices();
  const { width, height } = useWindowDimensions();
  const { run } = useAction();
  const { book } = plan.contents;
  const binding = bindingOf(book);
  const facts = [
    EXPORT_KINDS[book.exportAs].name,
    counted(files[0].pages, 'page'),
    PAPER_NAMES[book.paper],
    formatBytes(sumBy(files, 'bytes')),
  ];
  const shareButtons = files.map(({ part, path }) => ({
    label: SHARE_LABELS[part],
    icon: binding ? undefined : ('share-outline' as const),
    onPress: () => run(() => share(path, 'application/pdf')),
  }));

  return (
    <Screen title="Your book is ready">
      <View style={styles.stage}>
        <Appear rise={24} duration={500} style={styles.book}>
          <Front plan={plan} room={{ width: width * 0.7, height: height * (binding ? 0.26 : 0.38) }} />
        </Appear>
        <Text variant="smallLabel" centred>
          {facts.join(' · ')}
        </Text>
        {!binding && (
          <Text color="secondary" centred style={styles.advice}>
            Print it, save it or send it to someone who will love it.
          </Text>
        )}
      </View>
      <ButtonRow buttons={shareButtons} />
      {binding && <HowToOrder plan={plan} binding={binding} />}
      <Button kind="quiet" label="Done" onPress={() => navigation.dispatch(StackActions.popToTop())} />
    </Screen>
  );
}

export function BookReadyScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useNavigation();
  const contents = useBook(route.params.id);
  const files = useFinishedExport(contents);
  if (!contents) return <BookGone />;
  if (files) return <Ready plan={planOf(contents)} files={files} />;
  return (
    <Screen fill title="Your book">
      <EmptyState
        scene="book"
        title="Something has changed"
        message="Export the book again, so that its files are up to date."
      >
        <Button
          label="Open the book"
          onPress={() => navigation.dispatch(StackActions.popTo('BookEditor', route.params))}
        />
      </EmptyState>
    </Screen>
  );
}

const useStyles = themedStyles(() => ({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, paddingBottom: 4 },
  book: { marginBottom: GAP },
  paper: { boxShadow: `${SHADOW.paper}, ${SHADOW.button}` },
  advice: { maxWidth: 320 },
  step: { flexDirection: 'row', gap: GAP },
  words: { flex: 1 },
}));
