import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import { useEffect } from 'react';

/** Keeps the screen on while `active`. The system may refuse, which only lets the screen dim as usual. */
export function useStayAwake(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    const tag = uniqueId('awake');
    const granted = activateKeepAwakeAsync(tag).catch(noop);
    return () => void granted.then(() => deactivateKeepAwake(tag)).catch(noop);
  }, [active]);
}
