import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { useAction, useReportError } from '@/components/use-action';
import { updateBook, type BookInput } from '@/core/books/books';
import { exportBook } from '@/core/books/export';
import { PAPER_NAMES } from '@/core/books/paper';
import { usePegline, useRecords } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

const TEMPLATES = { minimal: 'Minimal', grid: 'Grid', timeline: 'Timeline' };

export function BookEditorScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const pegline = usePegline();
  const { share } = useServices();
  const book = useRecords(({ books }) => books.get(route.params.id));
  const { run, busy } = useAction();
  const reportError = useReportError();
  if (!book) return null;

  const change = (edit: Partial<BookInput>): void =>
    void updateBook(pegline, book.id, edit).catch(reportError);
  const exportPdf = async (): Promise<void> => share(await exportBook(pegline, book), 'application/pdf');
  return (
    <Screen
      title={book.title}
      footer={
        <Button label="Export PDF" icon="document-text-outline" busy={busy} onPress={() => run(exportPdf)} />
      }
    >
      <Section title="Template">
        <Segments
          label="Template"
          options={TEMPLATES}
          value={book.template}
          onChange={(template) => change({ template })}
        />
      </Section>
      <Section title="Paper">
        <Segments
          label="Paper"
          options={PAPER_NAMES}
          value={book.paper}
          onChange={(paper) => change({ paper })}
        />
      </Section>
    </Screen>
  );
}
