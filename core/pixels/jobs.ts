import { drawCaptionCard } from './caption-card';
import { CUT_OUT_JOBS } from './cut-out/jobs';
import { IMPORT_JOBS } from './import-jobs';
import { jpegCondition, type Condition } from './jpeg-check';
import { LIGHT_JOBS } from './light/jobs';
import { PICTURE_JOBS } from './picture-jobs';
import type { SkiaApi } from './skia';
import { VIEWFINDER_JOBS } from './viewfinder-jobs';
import { drawVoiceCard } from './voice-card';

function checkJpeg(_: SkiaApi, { bytes }: { bytes: Uint8Array }): Condition {
  'worklet';
  return jpegCondition(bytes);
}

/**
 * All heavy pixel work. A job takes and returns plain data, and everything it calls is a worklet, so a runner
 * can carry it to another thread.
 */
export const PIXEL_JOBS = {
  ...PICTURE_JOBS,
  ...VIEWFINDER_JOBS,
  ...LIGHT_JOBS,
  ...CUT_OUT_JOBS,
  ...IMPORT_JOBS,
  checkJpeg,
  drawCaptionCard,
  drawVoiceCard,
};

export type JobName = keyof typeof PIXEL_JOBS;
export type JobInput<Name extends JobName> = Parameters<(typeof PIXEL_JOBS)[Name]>[1];
export type JobOutput<Name extends JobName> = ReturnType<(typeof PIXEL_JOBS)[Name]>;

export function runPixelJob<Name extends JobName>(
  skia: SkiaApi,
  name: Name,
  input: JobInput<Name>,
): JobOutput<Name> {
  'worklet';
  const job = PIXEL_JOBS[name] as (skia: SkiaApi, input: JobInput<Name>) => JobOutput<Name>;
  return job(skia, input);
}

/**
 * A runner gives each lane a thread. So the live outline never waits behind a photo, and nothing that the user is
 * waiting to see waits behind a full picture.
 */
export type Lane = 'viewfinder' | 'previews' | 'pictures';

const FULL_PICTURE_JOBS: JobName[] = ['render', 'resize'];

export function laneOf(name: JobName): Lane {
  if (name in VIEWFINDER_JOBS) return 'viewfinder';
  return FULL_PICTURE_JOBS.includes(name) ? 'pictures' : 'previews';
}

export interface PixelRunner {
  run<Name extends JobName>(name: Name, input: JobInput<Name>): Promise<JobOutput<Name>>;
}
