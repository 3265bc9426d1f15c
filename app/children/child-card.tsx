import range from 'lodash/range';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ArtPicture } from '@/components/art/art-picture';
import { openChildForm } from '@/components/pickers/child-form';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dot } from '@/components/ui/chip';
import { choose, confirm } from '@/components/ui/dialogs';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { RADIUS } from '@/constants/theme';
import { listArtworks } from '@/core/library/artworks';
import { deleteChild } from '@/core/library/children';
import type { Child } from '@/core/storage/records';
import { counted } from '@/core/words';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

const SHOWN = 4;
const SPACING = 8;

async function askAboutArt({ name }: Child, count: number): Promise<'keep' | 'delete' | undefined> {
  const title = `Delete ${name}?`;
  if (count === 0) {
    const message = 'They have no artwork here, and their albums stay.';
    return (await confirm({ title, message, confirmLabel: 'Delete', danger: true })) ? 'keep' : undefined;
  }
  const pieces = counted(count, 'piece');
  return choose(title, [
    { value: 'keep', label: 'Keep the artwork', detail: `${pieces}, with no child`, icon: 'images-outline' },
    {
      value: 'delete',
      label: 'Delete the artwork too',
      detail: `${pieces}, for good`,
      icon: 'trash-outline',
      danger: true,
    },
  ]);
}

export function ChildCard({ child }: { child: Child }): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  const { run } = useAction();
  const ids = useRecords((records) =>
    listArtworks(records).flatMap(({ id, childId }) => (childId === child.id ? id : [])),
  );
  const [room, setRoom] = useState(0);
  const side = Math.max(0, (room + SPACING) / SHOWN - SPACING - 12);

  const remove = async (): Promise<void> => {
    const theirArt = await askAboutArt(child, ids.length);
    if (theirArt) await deleteChild(pegline, child.id, theirArt);
  };

  return (
    <Card>
      <View style={styles.top}>
        <Dot colour={child.colour} size={20} />
        <View style={styles.words}>
          <Text role="heading" variant="cardTitle">
            {child.name}
          </Text>
          <Text variant="small" color="secondary">
            {child.birthYear !== null && `Born ${child.birthYear} · `}
            {counted(ids.length, 'piece')}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          label={`Edit ${child.name}`}
          onPress={() => run(() => openChildForm(pegline, child))}
        />
        <IconButton icon="trash-outline" label={`Delete ${child.name}`} onPress={() => run(remove)} />
      </View>
      {ids.length > 0 && (
        <View style={styles.strip} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
          {range(SHOWN).map((place) => (
            <View key={place} style={styles.mount}>
              {place < ids.length && <ArtPicture id={ids[place]} box={{ width: side, height: side }} />}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { flexDirection: 'row', alignItems: 'center', marginLeft: 4, marginRight: -6 },
  words: { flex: 1, marginLeft: 12 },
  strip: { flexDirection: 'row', gap: SPACING },
  mount: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.inset,
  },
}));
