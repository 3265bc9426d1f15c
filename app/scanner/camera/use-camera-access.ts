import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/services';

/** Asks for the camera, and looks again on each return from Settings. Undefined until the user has answered. */
export function useCameraAccess(): boolean | undefined {
  const { camera } = useServices();
  const [allowed, setAllowed] = useState<boolean>();
  useEffect(() => void camera.requestAccess().then(setAllowed, () => setAllowed(false)), [camera]);
  useEffect(() => {
    if (allowed !== false) return;
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') camera.hasAccess().then(setAllowed, noop);
    });
    return () => listener.remove();
  }, [camera, allowed]);
  return allowed;
}
