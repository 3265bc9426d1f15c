import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ChildPicker } from '@/components/pickers/child-picker';
import { DatePicker } from '@/components/pickers/date-picker';
import { Chip, Chips } from '@/components/ui/chip';
import { useReportError } from '@/components/use-action';
import { COLUMN_WIDTH, GAP, GUTTER, RADIUS } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { labelPieces, passOnLabels, type ChildAndDate, type Labels } from '@/core/scanning/labels';
import { usePegline } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { Measured } from '../measured';
import { ResultPicture } from '../result-picture';
import { SideScroller } from '../side-scroller';
import { useOfferUndo } from '../use-offer-undo';
import { ChildAndDateChoices } from './child-and-date';

/** As the height shrinks, as with the keyboard up, the choices fold into chips, then onto one line, and then go. */
const HEIGHT_FOR = { choices: 470, chips: 330, line: 190 };

interface Props {
  id: string;
  labels: Labels;
  /** The pieces after this one. */
  rest: string[];
}

export function PieceWithChoices({ id, labels, rest }: Props): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  const reportError = useReportError();
  const offerUndo = useOfferUndo();
  const [height, setHeight] = useState(0);
  const room = height / Math.max(1, useWindowDimensions().fontScale);

  const change = (edit: Partial<ChildAndDate>): Promise<unknown> =>
    labelPieces(pegline, [id], edit).catch(reportError);
  const passOn = async (): Promise<void> => {
    const undo = await passOnLabels(pegline, id, rest);
    offerUndo(`Child and date set for ${counted(rest.length, 'more piece')}`, undo);
  };
  const sameForRest = rest.length > 0 && (
    <Chip label="Same for the rest" onPress={() => passOn().catch(reportError)} />
  );
  const chips = (
    <>
      <ChildPicker value={labels.childId} onChange={(childId) => change({ childId })} />
      <DatePicker value={labels.madeOn} childId={labels.childId} onChange={(madeOn) => change({ madeOn })} />
      {sameForRest}
    </>
  );

  function choices(): ReactNode {
    if (room >= HEIGHT_FOR.choices) {
      return (
        <ChildAndDateChoices key={id} value={labels} onChange={change}>
          {sameForRest}
        </ChildAndDateChoices>
      );
    }
    if (room >= HEIGHT_FOR.chips) return <Chips>{chips}</Chips>;
    return (
      height >= HEIGHT_FOR.line && (
        <SideScroller bleed={GUTTER} gap={8}>
          {chips}
        </SideScroller>
      )
    );
  }

  return (
    <View style={styles.body} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View testID="label-picture" style={styles.mount}>
        <Measured>{(box) => <ResultPicture id={id} box={box} />}</Measured>
      </View>
      {choices()}
    </View>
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
}));
