import type { CaptureServices } from '@/hooks/capture-services';

import { camera } from './camera';
import { pickPhotos } from './photo-picker';

export const captureServices: CaptureServices = { camera, pickPhotos };
