import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ArtPicture } from '@/components/art/art-picture';
import { AlbumPicker } from '@/components/pickers/album-picker';
import { ChildPicker } from '@/components/pickers/child-picker';
import { DatePicker } from '@/components/pickers/date-picker';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, Chips } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/components/use-action';
import { rotatePieces } from '@/core/library/artworks';
import { toMadeOn } from '@/core/library/made-on';
import { discardCards, listCards, saveBatch } from '@/core/scanning/batch';
import { cropToFoundEdges } from '@/core/scanning/drafts';
import { counted } from '@/core/words';
import { usePegline, useRecords, useSetting } from '@/hooks/pegline';

export function ReviewScreen(): ReactNode {
  const navigation = useNavigation();
  const pegline = usePegline();
  const cards = useRecords(listCards);
  const problems = useStore(pegline.intake.problems);
  const [childId, setChildId] = useState(useSetting('lastChildId'));
  const [albumId, setAlbumId] = useState<string | null>(null);
  const [madeOn, setMadeOn] = useState(() => toMadeOn(pegline.services.now()));
  const { run, busy } = useAction();

  const save = async (): Promise<void> => {
    await saveBatch(pegline, { childId, albumId, madeOn });
    navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
  };

  return (
    <Screen
      title="Review"
      footer={
        <Button label={`Save ${counted(cards.length, 'piece')}`} busy={busy} onPress={() => run(save)} />
      }
    >
      <Chips>
        <ChildPicker value={childId} onChange={setChildId} />
        <AlbumPicker value={albumId} onChange={setAlbumId} />
        <DatePicker value={madeOn} onChange={setMadeOn} />
      </Chips>
      {cards.map(({ id }) => (
        <Card key={id} style={styles.card}>
          {problems[id] ? (
            <Notice tone="error" message={problems[id]} />
          ) : (
            <ArtPicture full id={id} box={{ width: 236, height: 236 }} />
          )}
          <Chips>
            <Chip label="Auto" onPress={() => run(() => cropToFoundEdges(pegline, [id]))} />
            <Chip label="Rotate" onPress={() => run(() => rotatePieces(pegline, 'drafts', [id]))} />
            <Chip label="Delete" onPress={() => run(() => discardCards(pegline, [id]))} />
          </Chips>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});
