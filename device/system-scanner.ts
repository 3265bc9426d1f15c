import type { PickedPhoto } from '@/hooks/capture-services';

export async function scanWithSystem(): Promise<PickedPhoto[]> {
  // Loaded only now, since importing it throws where it isn't linked, as on Android.
  const { default: scanner } = await import('react-native-document-scanner-plugin');
  const { scannedImages = [] } = await scanner.scanDocument({ croppedImageQuality: 95 });
  return scannedImages.map((uri, index) => ({ uri, name: `Page ${index + 1}` }));
}
