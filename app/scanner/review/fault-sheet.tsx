import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ArtPicture } from '@/components/art/art-picture';
import { ButtonRow } from '@/components/ui/button';
import { present, type Close } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { GAP, RADIUS } from '@/constants/theme';
import { listCardIds } from '@/core/scanning/batch';
import { MARK_NAMES, type PhotoFault } from '@/core/scanning/marks';
import { useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { Measured } from '../measured';

type Answer = 'keep' | 'retake' | 'delete';

const ADVICE: Record<PhotoFault, string> = {
  repeat: 'These two look like the same sheet.',
  blurred: 'This photo may not be sharp. Hold the phone still, in more light if you can.',
  glare: 'Light is shining off this piece. Tilt the phone a little, or move away from the lamp.',
};

/** Of the screen's height. */
const PICTURE_SHARE = { alone: 0.4, pair: 0.26 };

function FaultSheet({
  id,
  fault,
  close,
}: {
  id: string;
  fault: PhotoFault;
  close: Close<Answer>;
}): ReactNode {
  const styles = useStyles();
  const ids = useRecords(listCardIds);
  const earlier = useRecords(({ drafts }) => fault === 'repeat' && drafts.get(id)?.repeatOf);
  const height = useWindowDimensions().height * PICTURE_SHARE[earlier ? 'pair' : 'alone'];
  const numberOf = (card: string): number => ids.indexOf(card) + 1;
  return (
    <Sheet
      title={MARK_NAMES[fault]}
      onClose={close}
      footer={
        <ButtonRow
          buttons={[
            { label: earlier ? 'Keep both' : 'Keep it', kind: 'quiet', onPress: () => close('keep') },
            earlier
              ? { label: 'Delete repeat', onPress: () => close('delete') }
              : { label: 'Retake', onPress: () => close('retake') },
          ]}
        />
      }
    >
      <Text variant="small" color="secondary">
        {ADVICE[fault]}
      </Text>
      <View style={styles.pictures}>
        {(earlier ? [earlier, id] : [id]).map((card) => (
          <View key={card} style={styles.picture}>
            <View style={[styles.mount, { height }]}>
              <Measured>{(box) => <ArtPicture full id={card} box={box} />}</Measured>
            </View>
            <Text variant="meta" color="secondary" centred>
              {`Piece ${numberOf(card)}`}
            </Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

/** Shows what seems wrong with a card's photo, and asks what to do. */
export const askAboutFault = (id: string, fault: PhotoFault): Promise<Answer | undefined> =>
  present<Answer>((close) => <FaultSheet id={id} fault={fault} close={close} />);

const useStyles = themedStyles((colors) => ({
  pictures: { flexDirection: 'row', gap: GAP },
  picture: { flex: 1, gap: 6 },
  mount: { padding: 8, borderRadius: RADIUS.button, backgroundColor: colors.inset },
}));
