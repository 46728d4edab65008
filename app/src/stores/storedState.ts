import { z } from 'zod'

const setAsideSchema = z.object({
  version: z.int().nullable(),
  field: z.string().nullable(),
  value: z.unknown(),
})

/** Something stored that could not be understood. It is written back untouched, and never shown. */
export type SetAside = z.infer<typeof setAsideSchema>

const storedStateSchema = z.object({
  version: z.int().min(1),
  state: z.record(z.string(), z.unknown()),
  setAside: z.array(setAsideSchema).default([]),
})

type StoredState = z.infer<typeof storedStateSchema>

/** Turns the state of one version into the state of the next. */
export type Migration = (state: StoredState['state']) => StoredState['state']

const checkFields = (schema: z.ZodObject, stored: StoredState): StoredState => {
  const { version } = stored
  const state: StoredState['state'] = {}
  const setAside = [...stored.setAside]

  for (const [field, value] of Object.entries(stored.state)) {
    const check = (candidate: unknown) => z.safeParse(schema.shape[field] ?? z.never(), candidate)
    const whole = check(value)
    if (whole.success) {
      state[field] = whole.data
      continue
    }

    const records: unknown[] = Array.isArray(value) ? value : []
    const damaged = records.filter((record) => !check([record]).success)
    const rest = check(records.filter((record) => !damaged.includes(record)))
    if (damaged.length > 0 && rest.success) {
      state[field] = rest.data
      setAside.push(...damaged.map((record) => ({ version, field, value: record })))
    } else {
      setAside.push({ version, field, value })
    }
  }
  return { version, state, setAside }
}

/** Reads stored text as the newest version, keeping every field and list record that is sound. */
export const openStoredState = (
  text: string,
  schema: z.ZodObject,
  migrations: Migration[],
): StoredState => {
  const version = migrations.length + 1
  try {
    const stored = storedStateSchema.parse(JSON.parse(text))
    const state = migrations
      .slice(stored.version - 1)
      .reduce((older, migrate) => migrate(older), stored.state)
    // A later release may have stored fields that this one would drop on its next write.
    const newer =
      stored.version > version ? [{ version: stored.version, field: null, value: state }] : []
    return checkFields(schema, { version, state, setAside: [...stored.setAside, ...newer] })
  } catch {
    return { version, state: {}, setAside: [{ version: null, field: null, value: text }] }
  }
}
