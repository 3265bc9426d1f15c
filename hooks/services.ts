import { createContext, useContext, type ComponentType } from 'react';

import type { CoreServices } from '@/core/services';
import type { WidgetHost } from '@/core/widget/publisher';

import type { CaptureServices } from './capture-services';

export interface DayPickerProps {
  value: Date;
  onChange(day: Date): void;
}

/** Everything that an entry point hands to the app. */
export interface Services extends CoreServices, CaptureServices {
  DayPicker: ComponentType<DayPickerProps>;
  /** Opens the share sheet on a file in the document folder. It can't tell sent from cancelled. */
  share(path: string, mimeType: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Takes over the system's Back until the returned function is called. */
  interceptBack(onBack: () => void): () => void;
  /** Absent where there is no home screen. */
  widgetHost?: WidgetHost;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('No services were handed to the app.');
  return services;
}
