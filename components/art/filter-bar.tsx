import union from 'lodash/union';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GAP, GUTTER } from '@/constants/theme';
import { listAlbums } from '@/core/library/albums';
import { listYears } from '@/core/library/browse';
import { listChildren } from '@/core/library/children';
import { useRecords } from '@/hooks/pegline';

import { Chip } from '../ui/chip';
import { choose } from '../ui/dialogs';
import type { QueryProps } from './search-bar';

/** A record's id, null for the pieces that have none, or undefined for all pieces. */
type Filter = string | null | undefined;

interface Choice {
  id: Filter;
  name: string;
  colour?: string;
}

interface FilterChipProps {
  label: string;
  allLabel: string;
  noneLabel?: string;
  records: Choice[];
  value: Filter;
  onChange(value: Filter): void;
}

function FilterChip({ label, allLabel, noneLabel, records, value, onChange }: FilterChipProps): ReactNode {
  const all: Choice = { id: undefined, name: allLabel };
  const choices: Choice[] = [all, ...records, ...(noneLabel ? [{ id: null, name: noneLabel }] : [])];
  const current = choices.find(({ id }) => id === value) ?? all;
  const pick = async (): Promise<void> => {
    const options = choices.map((choice) => ({
      value: choice,
      label: choice.name,
      dot: choice.colour,
      selected: choice === current,
    }));
    const chosen = await choose('Show', options);
    if (chosen) onChange(chosen.id);
  };
  return (
    <Chip
      label={current === all ? label : current.name}
      spokenLabel={`${label} filter: ${current.name}`}
      dot={current.colour}
      trailingIcon="chevron-down"
      selected={current !== all}
      onPress={pick}
    />
  );
}

export function FilterBar({
  query: { childId, albumId, year, favourites },
  onChange,
}: QueryProps): ReactNode {
  const children = useRecords(listChildren);
  const albums = useRecords(listAlbums);
  // The chosen year stays on offer, though its last piece be given another.
  const years = union(useRecords(listYears), year === undefined ? [] : [year]).map(String);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        label="Child"
        allLabel="All children"
        noneLabel="No child"
        records={children}
        value={childId}
        onChange={(id) => onChange({ childId: id })}
      />
      <FilterChip
        label="Year"
        allLabel="All years"
        records={years.map((id) => ({ id, name: id }))}
        value={year?.toString()}
        onChange={(id) => onChange({ year: id ? Number(id) : undefined })}
      />
      <FilterChip
        label="Album"
        allLabel="All albums"
        noneLabel="No album"
        records={albums}
        value={albumId}
        onChange={(id) => onChange({ albumId: id })}
      />
      <Chip
        role="checkbox"
        spokenLabel="Favourites"
        icon={favourites ? 'heart' : 'heart-outline'}
        selected={favourites}
        onPress={() => onChange({ favourites: !favourites })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: GAP },
});
