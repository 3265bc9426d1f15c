import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';

import { counted, listed, quoted } from '../base/words';

const MOST_NAMED = 3;

export interface RestoreReport {
  /** The pieces that were added or changed. */
  pieces: number;
  /** The same, for records of every kind. */
  changes: number;
  /** This device's own missing or damaged files that were put right. */
  repaired: number;
  /** The backup's originals and recordings that can't be used: their names there, by their paths in the app. */
  damaged: Map<string, string>;
  missing: Map<string, string>;
  /** The pieces whose picture now stands in for their original. */
  standIns: number;
  /** The pieces and recordings for which no file could be had. */
  leftOut: number;
}

const isOrAre = (count: number): string => (count === 1 ? 'is' : 'are');

export function describeRestore({ pieces, changes, repaired }: RestoreReport): string {
  const parts = compact([
    pieces > 0 ? `${counted(pieces, 'piece')} restored` : changes > 0 && 'Backup restored',
    repaired > 0 && `${counted(repaired, 'file')} repaired`,
  ]);
  return parts.join(', ') || 'There was nothing new to restore';
}

/** Empty if the backup was whole. */
export function describeRestoreProblems({ damaged, missing, standIns, leftOut }: RestoreReport): string {
  const named = (files: Map<string, string>, state: string): string | false =>
    files.size > 0 &&
    `${listed([...files.values()].map(quoted), MOST_NAMED)} ${isOrAre(files.size)} ${state}.`;
  return compact([
    named(damaged, 'damaged in this backup'),
    named(missing, 'missing from this backup'),
    standIns > 0 &&
      `For ${counted(standIns, 'piece')}, the finished picture stands in for the original photo.`,
    leftOut > 0 &&
      `${counted(leftOut, 'piece or voice note', 'pieces or voice notes')} couldn’t be restored.`,
    missing.size > 0 && 'If the folder is still copying, let it finish and restore again.',
  ]).join(' ');
}

/** `lost` is from `describeFiles`. */
export const describeLostFiles = (lost: string[]): string =>
  `${upperFirst(listed(lost, MOST_NAMED))} ${isOrAre(lost.length)} missing or damaged on this device.`;

/** Empty if nothing was lost. */
export const describeBackupProblems = ({ lost }: { lost: string[] }): string =>
  lost.length > 0 ? `${describeLostFiles(lost)} Everything else was backed up.` : '';
