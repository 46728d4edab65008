import { CODE_LENGTH, CODE_LIFETIME_MIN } from '@halfpast/contract/accounts'
import escapeHtml from 'escape-html'

const STYLE = `
  :root { color-scheme: light dark; --accent: light-dark(#6447cb, #b9a6ff); --canvas: light-dark(#fff, #171719) }
  body { font: 1rem/1.5 system-ui; max-width: 26rem; margin: 3rem auto; padding: 0 1rem; background: var(--canvas); overflow-wrap: anywhere }
  header, a { color: var(--accent); font-weight: 600 }
  h1 { font-size: 1.75rem; line-height: 1.25; margin: .5rem 0 }
  label { font-weight: 500 }
  input, button { box-sizing: border-box; width: 100%; min-height: 3rem; margin: .4rem 0; padding: 0 .9rem; border-radius: .75rem; font: inherit }
  input { border: 1px solid #888 }
  button { border: 0; background: var(--accent); color: var(--canvas); font-weight: 600; cursor: pointer }
  [role=alert] { margin: 0 0 .4rem; color: light-dark(#b91c28, #ff8f8f) }`

const page = (title: string, content: string) => `<!doctype html>
<html lang="en-AU"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${title} · Halfpast</title><style>${STYLE}</style>
<header>Halfpast</header><main><h1>${title}</h1>${content}</main></html>`

const alert = (problem?: string) => (problem ? `<p role="alert">${escapeHtml(problem)}</p>` : '')

export const addressPage = (email = '', problem?: string) =>
  page(
    'Delete your account',
    `<p>This removes your profile, memberships and posts for good. Saved routes and alerts stay on your phone.</p>
    <form method="post">
      <label>E-mail address <input name="email" type="email" autocomplete="email" required value="${escapeHtml(email)}"></label>
      ${alert(problem)}<button>E-mail me a code</button>
    </form>`,
  )

export const codePage = (email: string, problem?: string) =>
  page(
    'Check your e-mail',
    `<p>We sent a code to ${escapeHtml(email)}. It works for ${CODE_LIFETIME_MIN} minutes.</p>
    <form method="post">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label>${CODE_LENGTH}-digit code <input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
      ${alert(problem)}<button>Delete my account</button>
    </form>
    <p><a href="delete-account">Start again</a></p>`,
  )

export const deletedPage = (email: string) =>
  page('Account deleted', `<p>Halfpast now holds nothing about ${escapeHtml(email)}.</p>`)
