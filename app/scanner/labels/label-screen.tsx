import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ChildPicker } from '@/components/pickers/child-picker';
import { DatePicker } from '@/components/pickers/date-picker';
import { Button, IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { useReportError } from '@/components/use-action';
import { useUnsavedGuard } from '@/components/use-unsaved-guard';
import { COLUMN_WIDTH, GAP, GUTTER, RADIUS } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { cardOf } from '@/core/scanning/cards';
import { labelPieces, type ChildAndDate, type Labels } from '@/core/scanning/labels';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { Measured } from '../measured';
import { ResultPicture } from '../result-picture';
import { SideScroller } from '../side-scroller';
import { useOfferUndo } from '../use-offer-undo';
import { ChildAndDateChoices } from './child-and-date';
import { useLabels } from './use-labels';
import { useTitle } from './use-title';

/** With less height than this, as with the keyboard up, the choices fold into chips, and then leave it all to the picture. */
const ROOM_FOR = { choices: 470, chips: 190 };

interface PieceProps {
  id: string;
  labels: Labels;
  /** The pieces after this one. */
  rest: string[];
}

function PieceWithChoices({ id, labels, rest }: PieceProps): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  const reportError = useReportError();
  const offerUndo = useOfferUndo();
  const [height, setHeight] = useState(0);
  const room = height / Math.max(1, useWindowDimensions().fontScale);

  const change = (edit: Partial<ChildAndDate>): void =>
    void labelPieces(pegline, [id], edit).catch(reportError);
  const passOn = async (): Promise<void> => {
    const undo = await labelPieces(pegline, rest, pick(labels, 'childId', 'madeOn'));
    offerUndo(`Child and date set for ${counted(rest.length, 'more piece')}`, undo);
  };
  const sameForRest = rest.length > 0 && (
    <Chip label="Same for the rest" onPress={() => passOn().catch(reportError)} />
  );

  return (
    <View style={styles.body} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View testID="label-picture" style={styles.mount}>
        <Measured>{(box) => <ResultPicture id={id} box={box} />}</Measured>
      </View>
      {room >= ROOM_FOR.choices ? (
        <ChildAndDateChoices value={labels} onChange={change}>
          {sameForRest}
        </ChildAndDateChoices>
      ) : (
        height >= ROOM_FOR.chips && (
          <SideScroller bleed={GUTTER} gap={8}>
            <ChildPicker value={labels.childId} onChange={(childId) => change({ childId })} />
            <DatePicker
              value={labels.madeOn}
              childId={labels.childId}
              onChange={(madeOn) => change({ madeOn })}
            />
            {sameForRest}
          </SideScroller>
        )
      )}
    </View>
  );
}

type Props = StaticScreenProps<{
  /** Cards in Review, or saved pieces. */
  ids: string[];
  startAt?: string;
}>;

/** Takes the user through some pieces, for the title, child and date of each. */
export function LabelScreen({ route: { params } }: Props): ReactNode {
  const styles = useStyles();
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

  const move = async (by: number): Promise<void> => {
    if (!(await title.isSaved())) return;
    if (index + by < ids.length) setReached(index + by);
    else goBack();
  };

  if (!labels) {
    return (
      <Screen fill title="Label">
        <EmptyState title="Nothing to label" message="These pieces are no longer here.">
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      fill
      title={ids.length > 1 ? `${index + 1} of ${ids.length}` : 'Label'}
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
              label="Title"
              placeholder="What is it called?"
              enterKeyHint={isLast ? 'done' : 'next'}
              submitBehavior="submit"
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

const useStyles = themedStyles((colors) => ({
  body: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
  },
  mount: { flex: 1, padding: 10, borderRadius: RADIUS.card, backgroundColor: colors.inset },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1 },
}));
