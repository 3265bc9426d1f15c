import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PieceList } from '@/components/art/piece-list';
import { pickArtworks } from '@/components/pickers/library-picker';
import { askForName } from '@/components/rename-sheet';
import { ButtonRow, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { choose, confirm } from '@/components/ui/dialogs';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useAction, useReportError } from '@/components/use-action';
import { useUndo } from '@/components/use-undo';
import { GAP, RADIUS } from '@/constants/theme';
import {
  describeExhibition,
  exhibitionRule,
  SLIDE_SECONDS,
  updateExhibition,
  type ExhibitionEdit,
} from '@/core/exhibitions/exhibitions';
import { addPieces, deleteCollection, EXHIBITION } from '@/core/library/collections';
import type { Exhibition } from '@/core/storage/records';
import { usePegline } from '@/hooks/pegline';

import { useExhibition } from './use-exhibition';

function ShowOptions({
  exhibition: { id, slideSeconds, showCaptions, playVoiceNotes },
}: {
  exhibition: Exhibition;
}): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const update = (edit: ExhibitionEdit): void => void updateExhibition(pegline, id, edit).catch(reportError);
  return (
    <>
      <Card style={styles.pace}>
        <Text variant="smallLabel" color="secondary" centred>
          Show each piece for
        </Text>
        <Stepper
          value={slideSeconds}
          min={SLIDE_SECONDS.min}
          max={SLIDE_SECONDS.max}
          text={`${slideSeconds} seconds`}
          lessLabel="One second less"
          moreLabel="One second more"
          onChange={(seconds) => update({ slideSeconds: seconds })}
        />
      </Card>
      <Row
        role="switch"
        icon="text-outline"
        label="Captions"
        detail="Title, child and date"
        checked={showCaptions}
        onPress={() => update({ showCaptions: !showCaptions })}
      />
      <Row
        role="switch"
        icon="volume-high-outline"
        label="Play voice notes"
        detail="Each slide waits for its story"
        checked={playVoiceNotes}
        onPress={() => update({ playVoiceNotes: !playVoiceNotes })}
      />
      <View style={styles.listHeading}>
        <Text role="heading" variant="label" color="title">
          Running order
        </Text>
        <Text variant="meta" color="secondary">
          Hold and drag to move
        </Text>
      </View>
    </>
  );
}

function Editor({ exhibition, ids }: { exhibition: Exhibition; ids: string[] }): ReactNode {
  const navigation = useNavigation();
  const pegline = usePegline();
  const { run } = useAction();
  const { id, name, slideSeconds } = exhibition;
  const empty = ids.length === 0;

  const add = async (): Promise<void> => {
    const picked = await pickArtworks({ title: 'Add pieces', exclude: ids });
    if (picked) await addPieces(pegline, EXHIBITION, id, picked);
  };
  const rename = (): Promise<void> =>
    askForName({
      title: 'Rename exhibition',
      label: 'Exhibition name',
      initial: name,
      rule: exhibitionRule.shape.name,
      save: (newName) => updateExhibition(pegline, id, { name: newName }),
    });
  const offerUndo = useUndo();
  const remove = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Delete this exhibition?',
      message: `“${name}” will be taken down. Its artwork stays in your Library.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!sure) return;
    navigation.goBack();
    offerUndo('Exhibition deleted', await deleteCollection(pegline, EXHIBITION, id));
  };
  const openMenu = async (): Promise<void> => {
    const act = await choose(name, [
      { value: rename, label: 'Rename', icon: 'pencil-outline' },
      { value: remove, label: 'Delete exhibition', icon: 'trash-outline', danger: true },
    ]);
    await act?.();
  };

  return (
    <Screen
      fill
      title={name}
      subtitle={describeExhibition(ids.length, slideSeconds)}
      actions={<IconButton icon="ellipsis-horizontal" label="More" onPress={() => run(openMenu)} />}
      footer={
        <ButtonRow
          buttons={[
            { label: 'Add pieces', kind: empty ? 'main' : 'quiet', onPress: () => run(add) },
            {
              label: 'Play',
              icon: 'play',
              disabled: empty,
              onPress: () => navigation.navigate('Slideshow', { id }),
            },
          ]}
        />
      }
    >
      {empty ? (
        <EmptyState
          scene="exhibition"
          title="The walls are bare"
          message="Add a few pieces from your Library, and the show can open."
        />
      ) : (
        <PieceList kind={EXHIBITION} ownerId={id} header={<ShowOptions exhibition={exhibition} />} />
      )}
    </Screen>
  );
}

export function ExhibitionScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { exhibition, ids } = useExhibition(route.params.id);
  if (exhibition) return <Editor exhibition={exhibition} ids={ids} />;
  return (
    <Screen fill title="Exhibition">
      <EmptyState title="This exhibition was deleted" message="Its artwork is still in your Library." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pace: { gap: 0, paddingVertical: GAP, borderRadius: RADIUS.row },
  listHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
    marginTop: GAP,
  },
});
