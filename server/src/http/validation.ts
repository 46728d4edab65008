import { Refusal } from '@halfpast/contract/errors'
import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify'
import { z } from 'zod'

import { derived } from '../util/derived'

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a set of named fields',
  date: 'a date, like 2027-03-02',
  datetime: 'a date and time, like 2027-03-02T08:00:00+10:30',
  time: 'a time, like 08:00',
}
const UNITS: Record<string, string> = { string: 'character', array: 'item' }
const NOT_VALID = 'is not valid'

const mustBe = (kind: string) => (KINDS[kind] ? `must be ${KINDS[kind]}` : NOT_VALID)

const mustKeepTo = (bound: string, limit: number | bigint, origin: string) =>
  UNITS[origin]
    ? `must have ${bound} ${limit} ${UNITS[origin]}${limit === 1 ? '' : 's'}`
    : `must be ${bound} ${limit}`

const faultOf = (issue: z.core.$ZodRawIssue) => {
  if (issue.input === undefined || issue.input === null) return 'is missing'
  if (issue.input === '') return 'is empty'
  switch (issue.code) {
    case 'invalid_type':
      return mustBe(issue.expected)
    case 'invalid_format':
      return mustBe(issue.format)
    case 'invalid_value':
      return `must be ${issue.values.join(' or ')}`
    case 'too_small':
      return mustKeepTo(issue.inclusive ? 'at least' : 'over', issue.minimum, issue.origin)
    case 'too_big':
      return mustKeepTo(issue.inclusive ? 'at most' : 'under', issue.maximum, issue.origin)
    default:
      return NOT_VALID
  }
}

/** zod asks for it only where the schema has no sentence of its own. */
const sentenceFor = (issue: z.core.$ZodRawIssue) => {
  const subject = issue.path?.length ? `The field “${issue.path.join('.')}”` : "The request's body"
  return `${subject} ${faultOf(issue)}.`
}

/** Checks a part of a request, and refuses it with one plain sentence about its first fault. */
export const validatorFor: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) => {
    const result = schema.safeParse(data, { error: sentenceFor })
    if (result.success) return { value: result.data }
    return { error: new Refusal('invalid', 'invalid_request', result.error.issues[0]!.message) }
  }

const compiled = derived((schema: z.ZodType) => z.compile(schema))

/** Checks a reply. The type provider's serializer encodes, which is far slower, and no reply has a codec. */
export const serializerFor: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  (data) =>
    JSON.stringify(compiled(schema).parse(data))
