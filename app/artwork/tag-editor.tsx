import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SavingField } from '@/components/saving-field';
import { Chip, Chips } from '@/components/ui/chip';
import { useReportError } from '@/components/use-action';
import { distinctTags, editArtworks } from '@/core/library/artworks';
import { splitTags, suggestTags, typedTagsRule } from '@/core/library/tags';
import type { Artwork } from '@/core/storage/records';
import { usePegline, useRecords } from '@/hooks/pegline';

interface Props {
  artwork: Artwork;
  onUnsaved(unsaved: boolean): void;
}

/** A tag is saved from its first letter, like any other text. It turns into a chip once it is entered. */
export function TagEditor({ artwork, onUnsaved }: Props): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const [draft, setDraft] = useState<{ text: string; entered: string[] } | null>(null);
  const { text, entered } = draft ?? { text: '', entered: artwork.tags };
  const typed = splitTags(text);
  const suggestions = useRecords((records) => suggestTags(records, typed.at(-1) ?? '', artwork.tags));

  const save = (tags: string[], inField: string): Promise<void> => {
    // Held until it is stored, so that a quick second change builds on this one.
    const next = { text: inField, entered: tags };
    const letGo = (): void => setDraft((current) => (current === next && !inField ? null : current));
    setDraft(next);
    return editArtworks(pegline, [artwork.id], { tags: [...tags, ...splitTags(inField)] }).finally(letGo);
  };
  const enter = (tags: string[]): void =>
    void save(distinctTags([...entered, ...tags]), '').catch(reportError);
  const remove = (tag: string): void =>
    void save(
      entered.filter((other) => other !== tag),
      text,
    ).catch(reportError);

  return (
    <View style={styles.editor}>
      <SavingField
        label="Tags"
        placeholder="Add a tag"
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior={text ? 'submit' : 'blurAndSubmit'}
        value={text}
        rule={typedTagsRule}
        onSave={(inField) => save(entered, inField)}
        onSubmitEditing={() => enter(typed)}
        onUnsaved={onUnsaved}
      />
      <Chips>
        {entered.map((tag) => (
          <Chip
            key={tag}
            selected
            label={tag}
            spokenLabel={`Remove tag ${tag}`}
            trailingIcon="close"
            onPress={() => remove(tag)}
          />
        ))}
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            spokenLabel={`Add tag ${tag}`}
            icon="add"
            onPress={() => enter([...typed.slice(0, -1), tag])}
          />
        ))}
      </Chips>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 8 },
});
