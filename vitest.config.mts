import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  cacheDir: '.cache/vitest',
  test: { include: ['test/unit/**/*.test.ts'], testTimeout: 240_000, hookTimeout: 60_000 },
});
