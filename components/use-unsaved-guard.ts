import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { confirm } from './ui/dialogs';

/** Asks before leaving a screen whose fields hold unsaved text. Pass the result to each field's `onUnsaved`. */
export function useUnsavedGuard(): (unsaved: boolean) => void {
  const navigation = useNavigation();
  const [fields, setFields] = useState(0);
  usePreventRemove(fields > 0, async ({ data }) => {
    const leave = await confirm({
      title: 'Leave without saving?',
      message: 'Some of what you typed isn’t saved. The note under it says why.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep editing',
      danger: true,
    });
    if (leave) navigation.dispatch(data.action);
  });
  return (unsaved) => setFields((count) => count + (unsaved ? 1 : -1));
}
