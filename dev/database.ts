import { Client, DatabaseError, escapeIdentifier } from 'pg'

/** The PostgreSQL server on which development and tests make databases of their own. */
export const POSTGRES_URL =
  process.env.POSTGRES_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres'

const DUPLICATE_DATABASE = '42P04'

const run = async (statement: string) => {
  const client = new Client({ connectionString: POSTGRES_URL, connectionTimeoutMillis: 10_000 })
  await client.connect()
  try {
    await client.query(statement)
  } finally {
    await client.end()
  }
}

/** Creates the database unless it exists, and gives its address. */
export const createDatabase = async (name: string) => {
  await run(`create database ${escapeIdentifier(name)}`).catch((error: unknown) => {
    if (!(error instanceof DatabaseError && error.code === DUPLICATE_DATABASE)) throw error
  })
  const url = new URL(POSTGRES_URL)
  url.pathname = name
  return url.href
}

export const dropDatabase = (name: string) =>
  run(`drop database if exists ${escapeIdentifier(name)} with (force)`)

/** The development database's address, or undefined after one line that says why there is none. */
export const ensureDevDatabase = () =>
  createDatabase('halfpast_dev').catch((error: Error) => {
    const { host } = new URL(POSTGRES_URL)
    console.warn(`No PostgreSQL at ${host} (${error.message}): all but Groups will work.`)
    return undefined
  })
