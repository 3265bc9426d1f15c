import type { ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, GAP, GUTTER, RADIUS, TYPE } from '@/constants/theme';
import { EVERYTHING, type Query, type Sort } from '@/core/library/browse';
import { themedStyles, useColors } from '@/hooks/theme';

import { Button, IconButton } from '../ui/button';
import { choose } from '../ui/dialogs';
import { Icon, IconTile } from '../ui/icon';
import { Text } from '../ui/text';

const SORT_LABELS: Record<Sort, string> = {
  newest: 'Date added, newest first',
  oldest: 'Date added, oldest first',
  madeNewest: 'Date made, newest first',
  madeOldest: 'Date made, oldest first',
  child: 'Child',
  album: 'Album',
};

export interface QueryProps {
  query: Query;
  onChange(patch: Partial<Query>): void;
}

/** The search field, with the sort control beside it. */
export function SearchBar({ query: { text, sort }, onChange }: QueryProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const usual = sort === EVERYTHING.sort;
  const chooseSort = async (): Promise<void> => {
    const sorts = Object.keys(SORT_LABELS) as Sort[];
    const chosen = await choose(
      'Sort by',
      sorts.map((value) => ({ value, label: SORT_LABELS[value], selected: value === sort })),
    );
    if (chosen) onChange({ sort: chosen });
  };

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextInput
          role="searchbox"
          aria-label="Search"
          placeholder="Search"
          placeholderTextColor={colors.secondary}
          selectionColor={colors.rose}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={text}
          onChangeText={(typed) => onChange({ text: typed })}
          style={styles.input}
        />
        <View style={styles.lens}>
          <Icon name="search-outline" size={20} color="secondary" />
        </View>
        {text !== '' && (
          <View style={styles.erase}>
            <IconButton
              icon="close"
              color="secondary"
              label="Erase search"
              onPress={() => onChange({ text: '' })}
            />
          </View>
        )}
      </View>
      <IconButton
        icon="swap-vertical"
        label={`Sort by: ${SORT_LABELS[sort]}`}
        ground={usual ? 'inset' : 'rose'}
        color={usual ? 'title' : 'onRose'}
        onPress={chooseSort}
      />
    </View>
  );
}

/** Short and at the top, since the keyboard is usually up. */
export function NothingMatches({ onClear }: { onClear(): void }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.nothing}>
      <IconTile name="telescope-outline" />
      <View>
        <Text role="heading" variant="sheetTitle" centred>
          Nothing matches
        </Text>
        <Text color="secondary" centred>
          Try fewer words or filters.
        </Text>
      </View>
      <Button label="Clear" kind="soft" icon="close-circle-outline" onPress={onClear} />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER },
  field: { flex: 1, justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: 44,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  lens: { position: 'absolute', left: 15, pointerEvents: 'none' },
  erase: { position: 'absolute', right: 2 },
  nothing: {
    flexGrow: 0.3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    padding: GUTTER,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
}));
