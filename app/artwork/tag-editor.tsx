import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Chips } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { toast } from '@/components/ui/toast';
import { useReportError } from '@/components/use-action';
import { useTellUnsaved } from '@/components/use-unsaved-guard';
import { messageOf } from '@/core/base/errors';
import { distinctTags, editArtworks } from '@/core/library/artworks';
import { isSoundTag, splitTags, suggestTags, TAG_HINT } from '@/core/library/tags';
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
  const [failure, setFailure] = useState<string>();
  const { text, entered } = draft ?? { text: '', entered: artwork.tags };
  const typed = splitTags(text);
  const suggestions = useRecords((records) => suggestTags(records, typed.at(-1) ?? '', artwork.tags));
  const error = typed.every(isSoundTag) ? failure : TAG_HINT;
  useTellUnsaved(!!error, onUnsaved);

  const store = (tags: string[]): Promise<void> => editArtworks(pegline, [artwork.id], { tags });
  const change = (tags: string[], inField: string): void => {
    // Held until it is stored, so that a quick second change builds on this one.
    const next = { text: inField, entered: distinctTags(tags) };
    setDraft(next);
    setFailure(undefined);
    store([...tags, ...splitTags(inField).filter(isSoundTag)]).then(
      () => setDraft((current) => (current === next && !inField ? null : current)),
      (cause: unknown) => setFailure(messageOf(cause)),
    );
  };
  const enter = (tags: string[]): void =>
    change([...entered, ...tags.filter(isSoundTag)], tags.filter((tag) => !isSoundTag(tag)).join(', '));
  const remove = (tag: string): void => {
    change(
      entered.filter((other) => other !== tag),
      text,
    );
    const onPress = (): void => {
      setDraft((current) => current && { ...current, entered: distinctTags([...current.entered, tag]) });
      store([...(pegline.store.getState().artworks.get(artwork.id)?.tags ?? []), tag]).catch(reportError);
    };
    toast('Tag removed', { action: { label: 'Undo', onPress } });
  };

  return (
    <View style={styles.editor}>
      <Field
        label="Tags"
        placeholder="Add tags, with commas between"
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior={text ? 'submit' : 'blurAndSubmit'}
        blurOnSubmit={!text}
        value={text}
        error={error}
        onChangeText={(inField) => change(entered, inField)}
        onSubmitEditing={() => enter(typed)}
        onBlur={() => failure && change(entered, text)}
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
