export const MAX_BODY_BYTES = 32 * 1024
export const MAX_CONNECTIONS = 60_000
/** Connections waiting to be accepted. Beyond Node's default of 511, a rush of riders would wait on TCP's retries. */
export const CONNECTION_BACKLOG = 4096
/** How long a client may take to send a whole request. */
export const REQUEST_TIMEOUT_MS = 15_000
/** How far the main thread may keep falling behind before requests are refused. */
export const MAX_LAG_MS = 100
