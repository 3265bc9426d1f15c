import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** An iOS widget is a program of its own, which can read only the App Group that it shares with the app. */
export function widgetFolder(): Directory {
  const parent = Platform.OS === 'ios' ? Object.values(Paths.appleSharedContainers)[0] : Paths.document;
  const folder = new Directory(parent, 'widget');
  folder.create({ idempotent: true });
  return folder;
}
