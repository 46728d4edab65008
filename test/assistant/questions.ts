import { readFileSync } from 'node:fs'
import { isDeepStrictEqual } from 'node:util'

/** Model-written and model-labelled questions, each with the fields that it should give. */
export const QUESTIONS = readFileSync(new URL('questions.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))

export const misreadBy = (parse) =>
  QUESTIONS.filter(({ text, ...fields }) => !isDeepStrictEqual(parse(text).parsed, fields)).map(
    ({ text }) => text,
  )
