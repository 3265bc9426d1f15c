import { BOOKS_WALKS } from './walks/books';
import { CRAFTS_WALKS } from './walks/crafts';
import { LIBRARY_WALKS } from './walks/library';
import { SCANNING_WALKS } from './walks/scanning';

/** Each walk starts from a launch. Together they pass every screen, by pressing what a user would. */
export const WALKS = { ...LIBRARY_WALKS, ...SCANNING_WALKS, ...CRAFTS_WALKS, ...BOOKS_WALKS };
