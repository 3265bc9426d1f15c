import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ChoiceCard } from '@/components/ui/card';
import { FormField } from '@/components/ui/field';
import { IconTile, type IconName } from '@/components/ui/icon';
import { present, type Close } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { spineRule, usualSpine } from '@/core/books/paper';
import type { ExportChoice, ExportKind } from '@/core/books/volumes';

export const EXPORT_KINDS: Record<ExportKind, { title: string; detail: string; icon: IconName }> = {
  pages: { title: 'Pages only', detail: 'To print at home', icon: 'document-outline' },
  withCover: { title: 'With cover', detail: 'To send or give as it is', icon: 'book-outline' },
  printService: {
    title: 'For a print service',
    detail: 'Two files, with bleed: the pages and a wrap-around cover',
    icon: 'print-outline',
  },
};

// Many keypads have a comma for the decimal point.
const typedSpine = z
  .string()
  .transform((text) => (text.trim() ? Number(text.replace(',', '.')) : NaN))
  .pipe(spineRule);

interface Props {
  current: ExportChoice;
  pages: number;
  close: Close<ExportChoice>;
}

function ExportChoiceSheet({ current, pages, close }: Props): ReactNode {
  const [kind, setKind] = useState(current.kind);
  const usual = Number(usualSpine(pages).toFixed(3));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ spine: typedSpine })),
    defaultValues: { spine: String(current.spine ?? usual) },
  });
  // Left as it is, the spine goes on following the page count.
  const submit = handleSubmit(({ spine }) => close({ kind, spine: spine === usual ? undefined : spine }));
  const asksSpine = kind === 'printService';

  return (
    <Sheet
      title="Export as"
      onClose={close}
      footer={
        asksSpine && (
          <>
            <FormField
              control={control}
              name="spine"
              label="Spine width, in inches"
              inputMode="decimal"
              onSubmitEditing={() => submit()}
            />
            <Button label="Done" onPress={submit} />
          </>
        )
      }
    >
      {(Object.keys(EXPORT_KINDS) as ExportKind[]).map((option) => (
        <ChoiceCard
          key={option}
          title={EXPORT_KINDS[option].title}
          detail={EXPORT_KINDS[option].detail}
          picture={<IconTile name={EXPORT_KINDS[option].icon} />}
          selected={option === kind}
          onPress={() => (option === 'printService' ? setKind(option) : close({ kind: option }))}
        />
      ))}
      {asksSpine && (
        <Text variant="small" color="secondary">
          A paperback this long has a spine of {usual} in. If your print service names another width, enter
          that.
        </Text>
      )}
    </Sheet>
  );
}

export const askExportChoice = (current: ExportChoice, pages: number): Promise<ExportChoice | undefined> =>
  present<ExportChoice>((close) => <ExportChoiceSheet current={current} pages={pages} close={close} />);
