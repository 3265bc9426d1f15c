import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH } from '@/constants/theme';

import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export interface Selection {
  /** In the order that they were ticked. */
  ids: ReadonlySet<string>;
  toggle(id: string): void;
  setAll(ids: string[], selected: boolean): void;
}

export interface SelectionMode extends Selection {
  /** From `begin` or the first tick until `end`, even with nothing ticked. */
  active: boolean;
  begin(): void;
  end(): void;
}

const NONE: ReadonlySet<string> = new Set();

function changed(before: ReadonlySet<string> | null, ids: string[], selected: boolean): Set<string> {
  const after = new Set(before);
  for (const id of ids) {
    if (selected) after.add(id);
    else after.delete(id);
  }
  return after;
}

export function useSelection(): SelectionMode {
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);
  return {
    active: ticked !== null,
    ids: ticked ?? NONE,
    toggle: (id) => setTicked((before) => changed(before, [id], !before?.has(id))),
    setAll: (ids, selected) => setTicked((before) => changed(before, ids, selected)),
    begin: () => setTicked(NONE),
    end: () => setTicked(null),
  };
}

interface SelectAllProps {
  selection: Selection;
  ids: string[];
  /** The section that it acts on, if not the whole grid. */
  within?: string;
}

export function SelectAll({ selection, ids, within }: SelectAllProps): ReactNode {
  const all = ids.length > 0 && ids.every((id) => selection.ids.has(id));
  const verb = all ? 'Deselect' : 'Select';
  return (
    <Touchable
      aria-label={`${verb} ${within ?? 'all'}`}
      onPress={() => selection.setAll(ids, !all)}
      style={styles.button}
    >
      <Text variant="smallLabel" color="accent" maxFontSizeMultiplier={1.5}>
        {within ? verb : `${verb} all`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: 4 },
});
