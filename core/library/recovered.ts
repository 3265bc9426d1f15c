import type { Row } from '../storage/tables';

const PREFIX = 'recovered-';

/** The id of a piece or voice note that was made from a bare file, whose real record may yet turn up. */
export const recoveredId = (newId: string): string => PREFIX + newId;

export const isUntouchedRecovery = (row: Row | undefined): boolean =>
  !!row?.id.startsWith(PREFIX) && 'stamps' in row && Object.keys(row.stamps).length === 0;
