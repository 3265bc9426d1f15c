import uniqueId from 'lodash/uniqueId';
import { createContext, useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

import { useServices } from '@/hooks/services';

interface Overlay {
  key: string;
  content: ReactNode;
  close(): void;
  isAside?: boolean;
}

/** Closes an overlay with its answer, or with none if the user backed out. */
export type Close<Answer> = (answer?: Answer) => void;

const useOverlays = create<Overlay[]>(() => []);

/**
 * Shows a sheet or dialog above the app and resolves with its answer. `render` is called once, so content that
 * changes keeps its own state. These are plain views: iOS drops a native modal, or a system picker, that is
 * opened while another modal is closing.
 */
export function present<Answer>(render: (close: Close<Answer>) => ReactNode): Promise<Answer | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const key = uniqueId();
    const close: Close<Answer> = (answer) => {
      useOverlays.setState((overlays) => overlays.filter((overlay) => overlay.key !== key), true);
      resolve(answer);
    };
    useOverlays.setState((overlays) => [...overlays, { key, content: render(close), close }], true);
  });
}

export const useHasOverlay = (): boolean => useOverlays((overlays) => overlays.length > 0);

export function dismissOverlays(): void {
  for (const overlay of useOverlays.getState()) overlay.close();
}

/** Hides the open sheets, with all that is typed in them, while another screen is visited; or shows them again. */
export function setOverlaysAside(isAside: boolean): void {
  if (isAside) Keyboard.dismiss();
  useOverlays.setState((overlays) => overlays.map((overlay) => ({ ...overlay, isAside })), true);
}

const IsAside = createContext(false);

/** Sends Android's Back to `onBack` while the component is mounted. The latest to mount gets it. */
export function useSystemBack(onBack: () => void): void {
  const { interceptBack } = useServices();
  const handle = useEffectEvent(onBack);
  const isAside = useContext(IsAside);
  useEffect(() => (isAside ? undefined : interceptBack(() => handle())), [interceptBack, isAside]);
}

function Layer({ covered, style, ...props }: ViewProps & { covered: boolean }): ReactNode {
  return (
    <View
      {...props}
      collapsable={false}
      style={[StyleSheet.absoluteFill, style]}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
    />
  );
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlays = useOverlays();
  return (
    <>
      <Layer covered={overlays.some(({ isAside }) => !isAside)}>{children}</Layer>
      {overlays.map(({ key, content, isAside = false }, index) => (
        <Layer key={key} covered={index < overlays.length - 1} style={isAside && styles.aside}>
          <IsAside value={isAside}>{content}</IsAside>
        </Layer>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  aside: { display: 'none' },
});
