import { ExtensionStorage } from '@bacons/apple-targets';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { WidgetHost } from '@/core/widget/publisher';

import { redrawAndroidWidgets } from './android';
import { widgetFolder } from './folder';

export const widgetHost: WidgetHost = {
  list: async () =>
    widgetFolder()
      .list()
      .map(({ name }) => name),
  write: async (name, content) => new File(widgetFolder(), name).write(content),
  remove: async (name) => new File(widgetFolder(), name).delete(),
  reload: async () => (Platform.OS === 'ios' ? ExtensionStorage.reloadWidget() : redrawAndroidWidgets()),
};
