import { readdirSync } from 'node:fs'

import { startVitest } from 'vitest/node'

const files = readdirSync(import.meta.dirname).filter((file) => /^\d+-.*\.test\.ts$/.test(file))
const numberOf = (file: string) => Number.parseInt(file, 10)

const asked = process.argv.slice(2)
const unknown = asked.filter((check) => !files.some((file) => numberOf(file) === Number(check)))
if (unknown.length > 0) {
  console.error(
    `There is no acceptance check ${unknown.join(', ')}. Choose from ${files.map(numberOf).join(', ')}.`,
  )
  process.exit(2)
}

const chosen = files.filter(
  (file) => asked.length === 0 || asked.map(Number).includes(numberOf(file)),
)
const vitest = await startVitest(
  'test',
  chosen.map((file) => `test/acceptance/${file}`),
  {
    watch: false,
    reporters: ['verbose'],
  },
)
await vitest.exit()
