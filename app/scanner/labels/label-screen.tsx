import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { useUnsavedGuard } from '@/components/use-unsaved-guard';
import { cardOf } from '@/core/scanning/cards';
import { useAnnouncement } from '@/hooks/announcement';
import { useRecords } from '@/hooks/pegline';

import { PieceGone } from '../crop/crop-screens';
import { PieceWithChoices } from './piece-with-choices';
import { useLabels } from './use-labels';
import { useTitle } from './use-title';

type Props = StaticScreenProps<{
  /** Cards in Review, or saved pieces. */
  ids: string[];
  startAt?: string;
}>;

/** Takes the user through some pieces, for the title, child and date of each. */
export function LabelScreen({ route: { params } }: Props): ReactNode {
  const { goBack } = useNavigation();
  const ids = useRecords((records) =>
    params.ids.filter((id) => cardOf(records, id) ?? records.artworks.has(id)),
  );
  const [reached, setReached] = useState(() => Math.max(0, ids.indexOf(params.startAt ?? '')));
  const index = Math.min(reached, ids.length - 1);
  const isLast = index === ids.length - 1;
  const labels = useLabels(ids[index]);
  const title = useTitle(ids[index], labels?.title ?? '');

  const tellGuard = useEffectEvent(useUnsavedGuard().onUnsaved);
  useEffect(() => {
    if (!title.error) return;
    tellGuard(true);
    return () => tellGuard(false);
  }, [title.error]);

  const field = useRef<TextInput>(null);
  const move = (by: number): void =>
    title.leave(() => {
      if (index + by === ids.length) return goBack();
      setReached(index + by);
      if (title.touched) field.current?.focus();
    });
  const heading = ids.length > 1 ? `${index + 1} of ${ids.length}` : 'Label';
  useAnnouncement(heading);

  if (!labels) return <PieceGone title="Label" />;
  return (
    <Screen
      fill
      title={heading}
      actions={
        ids.length > 1 && (
          <>
            <IconButton
              instant
              icon="arrow-back"
              label="Previous piece"
              ground="inset"
              disabled={index === 0}
              onPress={() => move(-1)}
            />
            <IconButton
              instant
              icon="arrow-forward"
              label="Next piece"
              ground="inset"
              disabled={isLast}
              onPress={() => move(1)}
            />
          </>
        )
      }
      footer={
        <View style={styles.entry}>
          <View style={styles.field}>
            <Field
              ref={field}
              label="Title"
              placeholder="What is it called?"
              enterKeyHint={isLast ? 'done' : 'next'}
              submitBehavior="submit"
              // A browser knows `submitBehavior` only by this older name.
              blurOnSubmit={false}
              value={title.text}
              error={title.error}
              onChangeText={title.type}
              onSubmitEditing={() => move(1)}
            />
          </View>
          <Button label={isLast ? 'Done' : 'Next'} onPress={() => move(1)} />
        </View>
      }
    >
      <PieceWithChoices id={ids[index]} labels={labels} rest={ids.slice(index + 1)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1 },
});
