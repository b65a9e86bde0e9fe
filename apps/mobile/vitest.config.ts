import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { defineProject } from 'vitest/config';

export default defineProject({
  plugins: [
    {
      name: 'sql-as-text',
      load: async (id) =>
        id.endsWith('.sql') ? `export default ${JSON.stringify(await readFile(id, 'utf8'))}` : null,
    },
  ],
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: { name: 'mobile', include: ['test/node/**/*.test.ts'] },
});
