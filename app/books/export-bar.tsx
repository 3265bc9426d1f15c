import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { GAP, TOUCH } from '@/constants/theme';
import { exportObstacle, pagesIn, type BookContents } from '@/core/books/contents';
import { DPI } from '@/core/books/resolution';
import { useIsPro } from '@/hooks/pegline';

import { askExportChoice, EXPORT_KINDS } from './export-choice-sheet';
import { setExportChoice, useExport, useExportChoice } from './use-export';
import { useKeyboardUp } from './use-keyboard-up';

const QUALITY = {
  free: `Free: ${DPI.free} dpi, with a small watermark`,
  pro: `Print quality, ${DPI.pro} dpi`,
};

interface Props {
  contents: BookContents;
  withPreview?: boolean;
}

/** A screen's footer: what will be exported, and the button that does it. */
export function ExportBar({ contents, withPreview }: Props): ReactNode {
  const { id, template } = contents.book;
  const navigation = useNavigation();
  const tier = useIsPro() ? 'pro' : 'free';
  const choice = useExportChoice(id);
  const { progress, start, cancel } = useExport(id);
  const { run } = useAction();
  const busy = progress !== null;
  const { title } = EXPORT_KINDS[choice.kind];

  // On a small phone, the bar and the keyboard together would leave no room for the field being typed in.
  if (useKeyboardUp() && !busy) return null;

  const changeChoice = async (): Promise<void> => {
    const chosen = await askExportChoice(choice, pagesIn(contents));
    if (chosen) setExportChoice(id, chosen);
  };

  return (
    <>
      <View style={styles.line}>
        {!busy && (
          <Chip
            label={title}
            spokenLabel={`Export as: ${title}`}
            trailingIcon="chevron-down"
            onPress={() => run(changeChoice)}
          />
        )}
        <Text variant="meta" color="secondary" centred={busy} style={styles.note}>
          {busy ? 'Stay on this screen while your book is made.' : QUALITY[tier]}
        </Text>
      </View>
      <View style={styles.line}>
        {busy && <Button kind="quiet" label="Cancel" onPress={cancel} style={styles.second} />}
        {!busy && withPreview && (
          <Button
            kind="quiet"
            label="Preview"
            onPress={() => navigation.navigate('BookPreview', { id })}
            style={styles.second}
          />
        )}
        <Button
          label={busy ? `${Math.round(progress * 100)}%` : 'Export PDF'}
          disabled={!busy && !!exportObstacle(template, contents.pieces.length)}
          busy={busy}
          progress={progress ?? undefined}
          onPress={start}
          style={styles.main}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    rowGap: 4,
  },
  note: { flex: 1, minWidth: 110 },
  second: { flexGrow: 1 },
  main: { flexGrow: 3, minWidth: 130 },
});
