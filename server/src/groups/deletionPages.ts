import { CODE_LENGTH, CODE_LIFETIME_MIN } from '@halfpast/contract/accounts'
import escapeHtml from 'escape-html'

import { page } from '../accounts/webPage'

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
