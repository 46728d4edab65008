import { fileURLToPath } from 'node:url'

import { configDefaults, defineConfig } from 'vitest/config'

const browserTests = ['test/browser/**/*.test.ts', 'test/acceptance/**/*.test.ts']

export default defineConfig({
  resolve: {
    alias: [{ find: /^@\//, replacement: fileURLToPath(new URL('app/src/', import.meta.url)) }],
  },
  test: {
    maxWorkers: 2,
    // Its imports lack the file extensions that Node asks for.
    server: { deps: { inline: ['@material/material-color-utilities'] } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{app,contract,server,dev,test}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, ...browserTests, 'test/phone/**'],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: browserTests,
          globalSetup: 'test/support/webBuild.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
    ],
  },
})
