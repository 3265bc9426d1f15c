import type { ReactNode } from 'react';
import { View } from 'react-native';

import { pickChild } from '@/components/pickers/child-picker';
import { pickDate } from '@/components/pickers/date-picker';
import { SavingField } from '@/components/saving-field';
import { Card } from '@/components/ui/card';
import { Dot } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAction } from '@/components/use-action';
import { TOUCH } from '@/constants/theme';
import { formatMadeOn } from '@/core/base/made-on';
import { artworkRule, editArtworks, type ArtworkEdit } from '@/core/library/artworks';
import { childOf, makerOf } from '@/core/library/captions';
import type { Artwork } from '@/core/storage/records';
import { usePegline, useRecords } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

interface FactProps {
  text: string;
  spokenLabel: string;
  dot?: string;
  change(): Promise<unknown>;
}

function Fact({ text, spokenLabel, dot, change }: FactProps): ReactNode {
  const styles = useStyles();
  const { run } = useAction();
  return (
    <Touchable aria-label={spokenLabel} onPress={() => run(change)} style={styles.fact}>
      {!!dot && <Dot colour={dot} size={10} />}
      <Text variant="smallLabel" style={styles.words}>
        {text}
      </Text>
      <Icon name="chevron-down" size={14} color="outline" />
    </Touchable>
  );
}

interface Props {
  artwork: Artwork;
  onUnsaved(unsaved: boolean): void;
}

/** The card beside a piece in a museum: title, artist, date and story. Each is edited where it stands. */
export function ArtworkLabel({ artwork, onUnsaved }: Props): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  const child = useRecords((records) => childOf(records, artwork));
  const date = formatMadeOn(artwork.madeOn);
  const edit = (change: ArtworkEdit): Promise<void> => editArtworks(pegline, [artwork.id], change);

  return (
    <Card style={styles.label}>
      <SavingField
        multiline
        inPlace="sheetTitle"
        label="Title"
        placeholder="Add a title"
        enterKeyHint="done"
        blurOnSubmit
        value={artwork.title}
        rule={artworkRule.shape.title}
        onSave={(title) => edit({ title })}
        onUnsaved={onUnsaved}
      />
      <View style={styles.facts}>
        <Fact
          text={child ? makerOf(artwork, child) : 'No child'}
          spokenLabel={`Child: ${child?.name ?? 'No child'}`}
          dot={child?.colour}
          change={async () => edit({ childId: await pickChild(pegline, artwork.childId) })}
        />
        <Fact
          text={date}
          spokenLabel={`Date made: ${date}`}
          change={async () => edit({ madeOn: await pickDate(artwork.madeOn, artwork.childId) })}
        />
      </View>
      <SavingField
        multiline
        inPlace="body"
        label="Note"
        placeholder="What did they say about it?"
        value={artwork.note}
        rule={artworkRule.shape.note}
        onSave={(note) => edit({ note })}
        onUnsaved={onUnsaved}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  label: { gap: 0, paddingHorizontal: 20, paddingTop: 12, paddingBottom: 8 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    marginTop: -4,
    marginBottom: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  fact: { minHeight: TOUCH, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
}));
