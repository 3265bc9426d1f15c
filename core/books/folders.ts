/** The PDFs of the latest export. */
export const PDF_FOLDER = 'exports';
/** Pictures already shrunk to the size that they print at. */
export const PRINT_SIZE_FOLDER = 'print-sizes';

/** Everything in these can be made again. */
export const EXPORT_FOLDERS = [PDF_FOLDER, PRINT_SIZE_FOLDER];
