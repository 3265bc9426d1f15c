import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

/** Expo downloads nothing, reports nothing and doesn't announce itself on the network. */
const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

/** Its output goes to standard error, which leaves standard output to the command's own results. */
export function spawnExpo(args: string[], cwd: string = ROOT): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...QUIET },
    stdio: ['ignore', 2, 2],
  });
}

export async function runExpo(args: string[], cwd?: string): Promise<void> {
  const [code] = (await once(spawnExpo(args, cwd), 'exit')) as [number | null];
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
