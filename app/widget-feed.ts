import { useEffect } from 'react';
import { AppState } from 'react-native';

import { publishToWidgets } from '@/core/widget/publisher';
import { usePegline } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

/** Keeps the home-screen widgets in step with the library. */
export function WidgetFeed(): null {
  const pegline = usePegline();
  const { widgetHost } = useServices();
  useEffect(() => {
    if (!widgetHost) return;
    const { flush, stop } = publishToWidgets(pegline, widgetHost);
    const listener = AppState.addEventListener('change', flush);
    return () => {
      listener.remove();
      stop();
    };
  }, [pegline, widgetHost]);
  return null;
}
