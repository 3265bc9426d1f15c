import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { useFonts } from 'expo-font';
import once from 'lodash/once';
import type { ReactNode } from 'react';

import { SERIF } from '@/constants/theme';

import { CHECKS_DATABASE } from '../contract/check';
import { ChecksScreen } from '../contract/checks-screen';
import { loadSkia } from '../load-skia';
import { browserDatabase, webServices } from './services';

const services = { ...webServices, openDatabase: browserDatabase(CHECKS_DATABASE) };
const skia = once(() => loadSkia('/dev/skia/canvaskit.wasm'));

export default function BrowserChecks(): ReactNode {
  useFonts({ [SERIF]: Lora_400Regular_Italic });
  return <ChecksScreen services={services} skia={skia} />;
}
