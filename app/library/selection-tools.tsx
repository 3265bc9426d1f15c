import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectAll, type SelectionMode } from '@/components/art/selection';
import { chooseColour } from '@/components/colour/colour-sheet';
import { pickChild } from '@/components/pickers/child-picker';
import { pickDate } from '@/components/pickers/date-picker';
import { IconButton } from '@/components/ui/button';
import { choose } from '@/components/ui/dialogs';
import { useSystemBack } from '@/components/ui/overlays';
import { toast } from '@/components/ui/toast';
import { Toolbar, type ToolProps } from '@/components/ui/tools';
import { useAction } from '@/components/use-action';
import { useUndo } from '@/components/use-undo';
import { counted } from '@/core/base/words';
import { deleteArtworks, editArtworks, type ArtworkEdit } from '@/core/library/artworks';
import { usePegline } from '@/hooks/pegline';

import { confirmDeletion, editAlbumsOf, useFavouriteTool } from './piece-actions';
import { shareAsPdf } from './share-pieces';

function EndOnBack({ selection }: { selection: SelectionMode }): null {
  useSystemBack(selection.end);
  return null;
}

/** A header's buttons that begin and end selecting. */
export function SelectionButtons({
  selection,
  shown,
}: {
  selection: SelectionMode;
  shown: string[];
}): ReactNode {
  const focused = useIsFocused();
  if (!selection.active) {
    return <IconButton icon="checkmark-done" ground="inset" label="Select" onPress={selection.begin} />;
  }
  return (
    <View style={styles.buttons}>
      {focused && <EndOnBack selection={selection} />}
      <SelectAll selection={selection} ids={shown} />
      <IconButton icon="close" ground="inset" label="Stop selecting" onPress={selection.end} />
    </View>
  );
}

interface Props {
  ids: string[];
  /** How many of them the search or a filter keeps out of sight. */
  hidden?: number;
  onDeleted(): void;
}

/** What can be done to many pieces at once. They stay selected, so that several things can be set in a row. */
export function SelectionTools({ ids, hidden, onDeleted }: Props): ReactNode {
  const pegline = usePegline();
  const navigation = useNavigation();
  // One each, so that a tap on Date isn't dropped while the child is still being saved.
  const settingChild = useAction();
  const settingDate = useAction();
  const more = useAction();
  const deleting = useAction();
  const favourite = useFavouriteTool(ids);

  const edit = async (what: string, change: ArtworkEdit): Promise<void> => {
    await editArtworks(pegline, ids, change);
    toast(`${what} set for ${counted(ids.length, 'piece')}`);
  };
  const setChild = async (): Promise<void> => {
    const childId = await pickChild(pegline);
    if (childId !== undefined) await edit('Child', { childId });
  };
  const setDate = async (): Promise<void> => {
    const [first, ...others] = ids.flatMap((id) => pegline.store.getState().artworks.get(id) ?? []);
    const childId = others.every((other) => other.childId === first.childId) ? first.childId : null;
    const madeOn = await pickDate(first.madeOn, childId);
    if (madeOn) await edit('Date', { madeOn });
  };
  const offerUndo = useUndo();
  const remove = async (): Promise<void> => {
    if (!(await confirmDeletion(pegline, ids, hidden))) return;
    offerUndo(`${counted(ids.length, 'piece')} deleted`, await deleteArtworks(pegline, ids));
    onDeleted();
  };
  const offerMore = async (): Promise<void> => {
    const command = await choose<() => unknown>(counted(ids.length, 'piece'), [
      {
        value: () => navigation.navigate('Label', { ids }),
        label: 'Label',
        detail: 'Title, child and date, one after another',
        icon: 'pricetag-outline',
      },
      {
        value: () => chooseColour(ids),
        label: 'Colour',
        detail: 'Take out the light, or keep it as shot',
        icon: 'color-wand-outline',
      },
      { value: () => shareAsPdf(ids), label: 'Share', detail: 'As one PDF', icon: 'share-outline' },
    ]);
    await command?.();
  };

  const tools: ToolProps[] = [
    favourite,
    { label: 'Child', icon: 'person-outline', onPress: () => settingChild.run(setChild) },
    { label: 'Date', icon: 'calendar-outline', onPress: () => settingDate.run(setDate) },
    { label: 'Album', icon: 'albums-outline', onPress: () => editAlbumsOf(ids) },
    { label: 'More', icon: 'ellipsis-horizontal', onPress: () => more.run(offerMore) },
    { label: 'Delete', icon: 'trash-outline', onPress: () => deleting.run(remove) },
  ];
  return <Toolbar tools={tools.map((tool) => ({ ...tool, disabled: ids.length === 0 }))} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
