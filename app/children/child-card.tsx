import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtMount } from '@/components/art/art-mount';
import { openChildForm } from '@/components/pickers/child-form';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dot } from '@/components/ui/chip';
import { choose, confirm } from '@/components/ui/dialogs';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { useUndo } from '@/components/use-undo';
import { counted } from '@/core/base/words';
import { listArtworks } from '@/core/library/artworks';
import { deleteChild } from '@/core/library/children';
import type { Child } from '@/core/storage/records';
import { usePegline, useRecords } from '@/hooks/pegline';

import { confirmDeletion } from '../library/piece-actions';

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
      detail: `${pieces}, to Recently Deleted`,
      icon: 'trash-outline',
      danger: true,
    },
  ]);
}

export function ChildCard({ child }: { child: Child }): ReactNode {
  const pegline = usePegline();
  const offerUndo = useUndo();
  const { run } = useAction();
  const ids = useRecords((records) =>
    listArtworks(records).flatMap(({ id, childId }) => (childId === child.id ? id : [])),
  );
  const [room, setRoom] = useState(0);
  const side = Math.max(0, (room + SPACING) / SHOWN - SPACING);

  const remove = async (): Promise<void> => {
    const theirArt = await askAboutArt(child, ids.length);
    if (theirArt === 'delete' && !(await confirmDeletion(pegline, ids))) return;
    if (theirArt) offerUndo(`${child.name} deleted`, await deleteChild(pegline, child.id, theirArt));
  };

  return (
    <Card>
      <View style={styles.top}>
        <Dot colour={child.colour} size={16} />
        <Text role="heading" variant="cardTitle" style={styles.words}>
          {child.name}
        </Text>
      </View>
      {ids.length > 0 && (
        <View style={styles.strip} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
          {ids.slice(0, SHOWN).map((id) => (
            <ArtMount key={id} id={id} side={side} />
          ))}
        </View>
      )}
      <View style={styles.foot}>
        <Text variant="small" color="secondary" style={styles.words}>
          {child.birthYear !== null && `Born ${child.birthYear} · `}
          {counted(ids.length, 'piece')}
        </Text>
        <IconButton
          icon="create-outline"
          label={`Edit ${child.name}`}
          onPress={() => run(() => openChildForm(pegline, child))}
        />
        <IconButton icon="trash-outline" label={`Delete ${child.name}`} onPress={() => run(remove)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 4 },
  foot: { flexDirection: 'row', alignItems: 'center', marginLeft: 4, marginRight: -6, marginVertical: -8 },
  words: { flex: 1 },
  strip: { flexDirection: 'row', gap: SPACING },
});
