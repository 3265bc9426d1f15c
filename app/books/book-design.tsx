import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { areMostlyWide, assemble, redesigned, type BookContents } from '@/core/books/contents';
import { layOutPage, UNMARKED } from '@/core/books/layout/pages';
import type { Page } from '@/core/books/page';
import { PAPER_NAMES } from '@/core/books/paper';
import { planOf, type BookPlan } from '@/core/books/plan';
import type { Template } from '@/core/storage/records';

import { MiniatureCards } from './miniature-cards';
import { orientationOf, ORIENTATIONS, TEMPLATES } from './names';
import { SpineRow } from './spine-row';
import { useChangeBook } from './use-book';

const SAMPLE_PIECES = 8;

/** A page from the book's beginning that shows what a template does. */
function samplePage(contents: BookContents, template: Template): Page | undefined {
  const { book, pieces } = redesigned(contents, { template, yearOpeners: false });
  const plan = planOf(assemble(book, pieces.slice(0, SAMPLE_PIECES)));
  const page =
    plan.pages.find(({ kind }) => kind === template) ?? plan.pages.find(({ kind }) => kind === 'single');
  return page && layOutPage(plan, page, UNMARKED);
}

/** The editor's choices of template and paper. */
export function BookDesign({ plan }: { plan: BookPlan }): ReactNode {
  const { book, pieces } = plan.contents;
  const change = useChangeBook(book.id);
  const suitsLandscape = !book.landscape && book.exportAs !== 'booklet' && areMostlyWide(pieces);
  return (
    <>
      <Section title="Template">
        <MiniatureCards
          label="Template"
          options={TEMPLATES}
          value={book.template}
          pageOf={(template) => samplePage(plan.contents, template)}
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
        <Segments
          label="Orientation"
          options={ORIENTATIONS}
          value={orientationOf(book)}
          onChange={(way) => change({ landscape: way === 'landscape' })}
        />
        {suitsLandscape && (
          <Notice
            icon="bulb-outline"
            message="Most of these pieces are wide. Landscape pages would suit them."
          >
            <Button kind="soft" label="Turn the pages" onPress={() => change({ landscape: true })} />
          </Notice>
        )}
        <SpineRow plan={plan} />
      </Section>
    </>
  );
}
