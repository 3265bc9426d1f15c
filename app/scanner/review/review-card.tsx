import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { Tool, Tools } from '@/components/ui/tools';
import { Touchable } from '@/components/ui/touchable';
import { useReportError } from '@/components/use-action';
import { GAP, RADIUS, TOUCH } from '@/constants/theme';
import { fitInside, isWholePhoto, turnedSize, WHOLE_PHOTO, type Quad, type Size } from '@/core/base/geometry';
import { cropKeyOf } from '@/core/base/recipe';
import { adjustPiece, cropToFoundEdges, isCropOffered, needsCheck } from '@/core/scanning/adjustments';
import { setBinned } from '@/core/scanning/bin';
import { turnQuad } from '@/core/scanning/corners';
import type { Draft } from '@/core/storage/local-records';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { BrightenTool, RotateTool } from '../piece-tools';
import { QuadOverlay } from '../quad-overlay';
import { ResultPicture } from '../result-picture';

const PADDING = 8;

/** The crop on offer, drawn on the uncropped picture. */
function OfferedCrop({ draft, found, box }: { draft: Draft; found: Quad; box: Size }): ReactNode {
  const corners = turnQuad(found, draft.rotation);
  const quad = useDerivedValue(() => corners);
  const shape = turnedSize({ width: draft.originalWidth, height: draft.originalHeight }, draft.rotation);
  const shown = useRecords(({ pictures }) => pictures.get(draft.id)?.cropKey === cropKeyOf(draft));
  return shown && <QuadOverlay quad={quad} size={fitInside(shape, box)} color="success" />;
}

function Shortcut({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={useStyles().shortcut}>
      <Icon name={icon} size={16} />
      <Text variant="smallLabel" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

/** One tap to each crop that the card doesn't have now. */
function OtherCrops({ draft: { id, foundQuad, cropQuad } }: { draft: Draft }): ReactNode {
  const pegline = usePegline();
  const reportError = useReportError();
  const styles = useStyles();
  if (!foundQuad && isWholePhoto(cropQuad)) {
    return (
      <Text variant="meta" color="secondary" style={styles.inset}>
        Kept whole
      </Text>
    );
  }
  return (
    <>
      {foundQuad && !isEqual(foundQuad, cropQuad) && (
        <Shortcut
          icon="scan-outline"
          label="Auto crop"
          onPress={() => cropToFoundEdges(pegline, id).catch(reportError)}
        />
      )}
      {!isWholePhoto(cropQuad) && (
        <Shortcut
          icon="expand-outline"
          label="Whole photo"
          onPress={() => adjustPiece(pegline, id, () => ({ cropQuad: WHOLE_PHOTO })).catch(reportError)}
        />
      )}
    </>
  );
}

function CardTools({ draft, onCrop }: { draft: Draft; onCrop(): void }): ReactNode {
  const navigation = useNavigation();
  const pegline = usePegline();
  const reportError = useReportError();
  const { id } = draft;
  const remove = async (): Promise<void> => {
    await setBinned(pegline, [id], true);
    toast('Piece deleted', {
      action: { label: 'Undo', onPress: () => setBinned(pegline, [id], false).catch(reportError) },
    });
  };
  return (
    <Tools>
      <Tool icon="crop-outline" label="Crop" onPress={onCrop} />
      <RotateTool piece={draft} />
      <BrightenTool piece={draft} />
      <Tool
        icon="camera-outline"
        label="Retake"
        onPress={() => navigation.navigate('Scanner', { mode: 'single', replaces: id })}
      />
      <Tool icon="trash-outline" label="Delete" onPress={() => remove().catch(reportError)} />
    </Tools>
  );
}

export function ReviewCard({ id, number, width }: { id: string; number: number; width: number }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const draft = useRecords(({ drafts }) => drafts.get(id));
  const inner = width - 2 * (PADDING + GAP + 1);
  const box = { width: inner, height: Math.min(0.85 * inner, 320) };
  const crop = (): void => navigation.navigate('Crop', { ids: [id] });

  return (
    <Card role="group" aria-label={`Piece ${number}`} style={[styles.card, { width }]}>
      <View style={styles.heading}>
        <Text variant="cardTitle" style={styles.inset}>
          {number}
        </Text>
        {draft && needsCheck(draft) && (
          <View style={styles.flag}>
            <Icon name="alert-circle" size={16} color="danger" />
            <Text variant="smallLabel" color="danger">
              Check edges
            </Text>
          </View>
        )}
        <View style={styles.spacer} />
        {draft && <OtherCrops draft={draft} />}
      </View>
      <Pressable accessible={false} tabIndex={-1} disabled={!draft} onPress={crop} style={styles.mount}>
        <ResultPicture id={id} box={box} />
        {draft?.foundQuad && isCropOffered(draft) && (
          <OfferedCrop draft={draft} found={draft.foundQuad} box={box} />
        )}
      </Pressable>
      <View style={styles.foot}>
        {draft ? (
          <CardTools draft={draft} onCrop={crop} />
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
  heading: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  inset: { paddingHorizontal: PADDING },
  spacer: { flexGrow: 1 },
  shortcut: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 6 },
  mount: {
    padding: GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  flag: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  foot: { minHeight: 58, paddingTop: 6, justifyContent: 'center' },
}));
