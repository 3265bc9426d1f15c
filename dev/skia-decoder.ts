import type { Decoder, FileStore } from '@/core/services';

/** Node and the browser have no system decoder to put first, so Skia gets the file as it is. */
export const createSkiaDecoder = (files: FileStore): Decoder => ({ decode: (path) => files.read(path) });
