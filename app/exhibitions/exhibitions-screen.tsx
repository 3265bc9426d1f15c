import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CollectionTab } from '@/components/collection-tab';
import { askForName } from '@/components/rename-sheet';
import { RoundButton } from '@/components/round-button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { ADD_BUTTON_CLEARANCE, COLUMN_WIDTH, GAP, GUTTER } from '@/constants/theme';
import {
  createExhibition,
  describeExhibition,
  exhibitionRule,
  listExhibitions,
} from '@/core/exhibitions/exhibitions';
import { EXHIBITION } from '@/core/library/collections';
import { requireRoom } from '@/core/pro/limits';
import type { Exhibition } from '@/core/storage/records';
import { usePegline, useRecords } from '@/hooks/pegline';

import { MiniWall } from './mini-wall';

function ExhibitionCard({ exhibition: { id, name, slideSeconds } }: { exhibition: Exhibition }): ReactNode {
  const navigation = useNavigation();
  const pieces = useRecords((records) => EXHIBITION.items(records, id).length);
  const summary = describeExhibition(pieces, slideSeconds);
  return (
    <View style={styles.cell}>
      <Card aria-label={`${name}, ${summary}`} onPress={() => navigation.navigate('Exhibition', { id })}>
        <MiniWall exhibitionId={id} />
        <View style={styles.words}>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="secondary">
            {summary}
          </Text>
        </View>
      </Card>
      {pieces > 0 && (
        <View style={styles.play}>
          <RoundButton
            icon="play"
            label={`Play ${name}`}
            onPress={() => navigation.navigate('Slideshow', { id })}
          />
        </View>
      )}
    </View>
  );
}

export function ExhibitionsScreen(): ReactNode {
  const navigation = useNavigation();
  const pegline = usePegline();
  const exhibitions = useRecords(listExhibitions);
  const columns = Math.ceil(useWindowDimensions().width / COLUMN_WIDTH);
  const { run } = useAction();

  const create = (): void =>
    run(async () => {
      requireRoom(pegline, 'exhibitions');
      await askForName({
        title: 'New exhibition',
        label: 'Exhibition name',
        placeholder: 'Summer show',
        submitLabel: 'Create',
        rule: exhibitionRule.shape.name,
        save: (name) =>
          createExhibition(pegline, name).then(({ id }) => navigation.navigate('Exhibition', { id })),
      });
    });

  return (
    <CollectionTab
      noun="exhibition"
      count={exhibitions.length}
      invitation="Hang the best pieces on a gallery wall, and play them when the family comes round."
      onCreate={create}
    >
      <FlatList
        key={columns}
        data={exhibitions}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        initialNumToRender={4}
        windowSize={7}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={{ width: `${100 / columns}%` }}>
            <ExhibitionCard exhibition={item} />
          </View>
        )}
      />
    </CollectionTab>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER - GAP / 2, paddingBottom: ADD_BUTTON_CLEARANCE },
  cell: { margin: GAP / 2 },
  words: { minHeight: 56, justifyContent: 'center', paddingLeft: 4, paddingRight: 68 },
  play: { position: 'absolute', right: 17, bottom: 17 },
});
