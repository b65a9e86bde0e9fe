import { fileURLToPath } from 'node:url';
import { defineProject } from 'vitest/config';

export default defineProject({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: { name: 'mobile', include: ['test/node/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 },
});
