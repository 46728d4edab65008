import type { AlertMessage, Notifier, PendingMessage } from '@/platform/notifier'

// Both outlive a reload, as a phone's do. Store "denied" under the first to refuse notifications.
const PERMISSION_KEY = 'preview.notifications.permission'
const PENDING_KEY = 'preview.notifications.pending'

const SHOWN_FOR_MS = 10_000

const listeners = new Set<(path: string) => void>()

const readPending = (): PendingMessage[] => JSON.parse(localStorage.getItem(PENDING_KEY) ?? '[]')

const writePending = (messages: PendingMessage[]) =>
  localStorage.setItem(PENDING_KEY, JSON.stringify(messages))

const permission: Notifier['permission'] = async () =>
  localStorage.getItem(PERMISSION_KEY) === 'denied' ? 'denied' : 'granted'

const tray = document.createElement('div')
tray.role = 'log'
tray.ariaLabel = 'Notifications'
tray.style.cssText = 'position:fixed;inset:8px 8px auto;z-index:10000;display:grid;gap:8px'

const show = ({ title, body, path }: AlertMessage) => {
  const heading = document.createElement('strong')
  heading.textContent = title
  heading.style.display = 'block'

  const card = document.createElement('button')
  card.append(heading, body)
  card.style.cssText = `padding:12px 16px;border:0;border-radius:16px;background:#2b2b30;color:#fff;
    font:15px/1.35 system-ui,sans-serif;text-align:left;box-shadow:0 4px 16px #0006;cursor:pointer`
  card.addEventListener('click', () => {
    card.remove()
    for (const listener of listeners) listener(path)
  })

  tray.append(card)
  document.body.append(tray)
  setTimeout(() => card.remove(), SHOWN_FOR_MS)
}

const showDue = () => {
  const now = Date.now()
  const pending = readPending()
  const due = pending.filter(({ fireAt }) => fireAt <= now)
  if (due.length === 0) return
  writePending(pending.filter(({ fireAt }) => fireAt > now))
  due.forEach(show)
}

setInterval(showDue, 1000)

/** Stands in for a phone's notifications by showing them at the top of the page. */
export const browserNotifier: Notifier = {
  capacity: 64,
  permission,
  requestPermission: permission,
  openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
  pending: async () => readPending(),
  schedule: async (message, fireAt) => {
    writePending([...readPending().filter(({ id }) => id !== message.id), { ...message, fireAt }])
    showDue()
  },
  cancel: async (cancelled) => writePending(readPending().filter(({ id }) => id !== cancelled)),
  onOpen: (listener) => {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  },
}
