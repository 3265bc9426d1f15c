import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { chooseColour } from '@/components/colour/colour-sheet';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Tool, Tools } from '@/components/ui/tools';
import { Touchable } from '@/components/ui/touchable';
import { useReportError } from '@/components/use-action';
import { GAP, RADIUS } from '@/constants/theme';
import { rotatePieces } from '@/core/library/artworks';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { useLabels } from '../labels/use-labels';
import { ResultPicture } from '../result-picture';
import { CardHeading } from './card-heading';
import { CardLine } from './card-line';
import { OfferedCrops } from './offered-crops';
import { useCardCommands } from './use-card-commands';

const PADDING = 8;
const TALLEST_PICTURE = 320;
/** That of the line and the tools, so that a card doesn't grow when they appear. */
const FOOT_HEIGHT = 104;

function CardTools({ id, onCrop }: { id: string; onCrop(): void }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const { retake, remove } = useCardCommands();
  return (
    <View style={useStyles().tools}>
      <Tools>
        <Tool icon="crop-outline" label="Crop" onPress={onCrop} />
        <Tool
          instant
          icon="refresh-outline"
          label="Rotate"
          onPress={() => rotatePieces(pegline, 'drafts', [id]).catch(reportError)}
        />
        <Tool icon="color-wand-outline" label="Colour" onPress={() => chooseColour([id])} />
        <Tool icon="camera-outline" label="Retake" onPress={() => retake(id)} />
        <Tool
          icon="trash-outline"
          label="Delete"
          onPress={() => remove([id], 'Piece deleted').catch(reportError)}
        />
      </Tools>
    </View>
  );
}

export function ReviewCard({ id, number, width }: { id: string; number: number; width: number }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const draft = useRecords(({ drafts }) => drafts.get(id));
  const labels = useLabels(id);
  const inner = width - 2 * (PADDING + GAP + 1);
  const box = { width: inner, height: Math.min(inner, TALLEST_PICTURE) };
  const crop = (): void => navigation.navigate('Crop', { ids: [id] });

  return (
    <Card role="group" aria-label={`Piece ${number}`} style={[styles.card, { width }]}>
      {labels && <CardHeading id={id} number={number} labels={labels} />}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={!draft}
        onPress={crop}
        style={styles.mount}
      >
        <ResultPicture id={id} box={box} />
        {draft && <OfferedCrops draft={draft} box={box} />}
      </Touchable>
      <View style={styles.foot}>
        {draft ? (
          <>
            <CardLine draft={draft} />
            <CardTools id={id} onCrop={crop} />
          </>
        ) : (
          <Text variant="small" color="secondary" centred>
            Finding the edges…
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { margin: GAP / 2, padding: PADDING, paddingTop: 0, gap: 0 },
  mount: {
    padding: GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  foot: { minHeight: FOOT_HEIGHT, paddingTop: 2, gap: 2, justifyContent: 'center' },
  tools: { paddingTop: 4, borderTopWidth: 1, borderTopColor: colors.divider },
}));
