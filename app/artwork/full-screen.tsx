import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Appear } from '@/components/ui/appear';
import { IconButton } from '@/components/ui/button';
import { present, useSystemBack } from '@/components/ui/overlays';
import { useRecords } from '@/hooks/pegline';
import { ForcedScheme, themedStyles } from '@/hooks/theme';

import { ArtPager, CONTROLS_HEIGHT } from './art-pager';

interface Options {
  firstId: string;
  ids: string[];
  /** Keeps the screen behind on the same piece. */
  onShow(id: string): void;
}

function FullScreen({ firstId, ids, onShow, close }: Options & { close(): void }): ReactNode {
  const styles = useStyles();
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const [id, setId] = useState(firstId);
  const artwork = useRecords(({ artworks }) => artworks.get(id));
  useSystemBack(close);

  const turnTo = async (next: string): Promise<boolean> => {
    setId(next);
    onShow(next);
    return true;
  };
  const leave = <IconButton icon="close" ground="inset" label="Close" onPress={close} />;

  return (
    <Appear
      role="dialog"
      aria-modal
      aria-label="Full screen"
      onAccessibilityEscape={close}
      style={[styles.page, { paddingTop: top }]}
    >
      <StatusBar style="light" />
      {artwork ? (
        <ArtPager
          artwork={artwork}
          ids={ids}
          stage={{ width, height: height - top - bottom - CONTROLS_HEIGHT }}
          margin={6}
          onTurnTo={turnTo}
          corner={leave}
        />
      ) : (
        leave
      )}
    </Appear>
  );
}

export const showFullScreen = (options: Options): Promise<unknown> =>
  present((close) => (
    <ForcedScheme value="dark">
      <FullScreen {...options} close={close} />
    </ForcedScheme>
  ));

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
