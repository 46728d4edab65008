import { REGION } from '@halfpast/contract/region'
import fc, { type Arbitrary } from 'fast-check'

type Schema = {
  type?: string
  format?: string
  enum?: unknown[]
  anyOf?: Schema[]
  items?: Schema
  properties?: Record<string, Schema>
  required?: string[]
}

export type Operation = {
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[]
  requestBody?: { content: Record<string, { schema: Schema }> }
}

/** Real values by field name, so that requests get past the look-ups too. */
type Known = Record<string, string[] | undefined>

const awkward = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '__proto__',
    'constructor',
    '%',
    "'",
    '\r\n',
    '🚆'.repeat(150),
    'a '.repeat(3000),
  ),
  fc.constantFrom(
    null,
    -1,
    0.5,
    2 ** 53,
    1e308,
    '2027-02-30',
    '0000-01-01',
    '9999-12-31T23:59:59Z',
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 3 }),
)

const instants = fc
  .oneof(
    fc.date({ min: new Date('2027-03-01'), max: new Date('2027-04-06'), noInvalidDate: true }),
    fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2099-12-31T23:59:59Z'),
      noInvalidDate: true,
    }),
  )
  .map((date) => date.toISOString())

const WORDS =
  'from to by at how far train tomorrow 25:61 9am noon 31 february glenelg city 12/3 st , ? ('.split(
    ' ',
  )

const fitting = (schema: Schema, name: string, known: Known): Arbitrary<unknown> => {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => fitting(option, name, known)))
  if (schema.enum) return fc.constantFrom(...schema.enum)
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, field]) => [
      key,
      nearlyFitting(field, key, known),
    ])
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] })
  }
  if (schema.items) return fc.array(nearlyFitting(schema.items, name, known))
  if (schema.type === 'null') return fc.constant(null)
  if (schema.type === 'boolean') return fc.boolean()
  if (name === 'lat') return fc.integer({ min: -3505, max: -3480 }).map((value) => value / 100)
  if (name === 'lon') return fc.double({ min: REGION.west, max: REGION.east, noNaN: true })
  if (schema.type === 'number' || schema.type === 'integer') return fc.nat(40)
  if (known[name]) return fc.constantFrom(...known[name])
  if (schema.format === 'date-time') return instants
  if (schema.format === 'date') return instants.map((instant) => instant.slice(0, 10))
  if (schema.format === 'uuid') return fc.uuid()
  if (name === 'email') return fc.emailAddress()
  return fc.oneof(
    fc.string(),
    awkward,
    fc.array(fc.constantFrom(...WORDS)).map((words) => words.join(' ')),
  )
}

const nearlyFitting = (schema: Schema, name: string, known: Known) =>
  fc.oneof(
    { weight: 11, arbitrary: fitting(schema, name, known) },
    { weight: 1, arbitrary: awkward },
  )

const inUrl = (value: unknown) =>
  encodeURIComponent(
    typeof value === 'string' ? Buffer.from(value).toString() : JSON.stringify(value),
  )

/** Requests to one route of /openapi.json, in which any part may be wrong. */
export const requestsFor = (
  path: string,
  { parameters = [], requestBody }: Operation,
  known: Known,
) => {
  const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]))
  const required = parameters.filter((parameter) => parameter.required).map(({ name }) => name)
  const body = requestBody?.content['application/json']?.schema
  return fc
    .tuple(
      fitting({ properties, required }, '', known),
      body ? nearlyFitting(body, '', known) : fc.constant(undefined),
    )
    .map(([values, json]) => {
      let url = `${path}?`
      for (const [name, value] of Object.entries(values ?? {})) {
        url = path.includes(`{${name}}`)
          ? url.replace(`{${name}}`, inUrl(value))
          : `${url}${name}=${inUrl(value)}&`
      }
      return { url, payload: body && JSON.stringify(json) }
    })
}
