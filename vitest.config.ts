import { fileURLToPath } from 'node:url'

import { configDefaults, defineConfig } from 'vitest/config'

const browserTests = ['test/browser/**/*.test.ts', 'test/acceptance/**/*.test.ts']
/** These need the real data, PostgreSQL, a build or simulated days. */
const slowTests = ['test/**/*.{real,slow}.test.ts']

export default defineConfig({
  resolve: {
    alias: [{ find: /^@\//, replacement: fileURLToPath(new URL('app/src/', import.meta.url)) }],
  },
  test: {
    maxWorkers: '75%',
    // Its imports lack the file extensions that Node asks for.
    server: { deps: { inline: ['@material/material-color-utilities'] } },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{app,contract,server,dev,test}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, ...browserTests, ...slowTests, 'test/phone/**'],
        },
      },
      {
        extends: true,
        test: { name: 'slow', include: slowTests, exclude: browserTests },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: browserTests,
          globalSetup: 'test/support/webBuild.ts',
          expect: { poll: { timeout: 15_000 } },
        },
      },
    ],
  },
})
