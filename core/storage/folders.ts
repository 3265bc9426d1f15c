import { FILE_FIELDS } from './relations';

/** The folders whose files belong to records. */
export const RECORD_FOLDERS = Object.values(FILE_FIELDS);

/** No record points into `temp`, and each launch empties it. */
export type Folder = (typeof RECORD_FOLDERS)[number] | 'temp';

/** Damaged databases and files, which Pegline can't use and never deletes. */
export const SET_ASIDE_FOLDER = 'set-aside';

/** The PDFs of the latest export. */
export const PDF_FOLDER = 'exports';
/** Pictures already shrunk to the size that they print at. */
export const PRINT_SIZE_FOLDER = 'print-sizes';

/** Everything in these can be made again. */
export const EXPORT_FOLDERS = [PDF_FOLDER, PRINT_SIZE_FOLDER];
