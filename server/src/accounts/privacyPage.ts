import { POST_LIFETIME_HOURS } from '@halfpast/contract/groups'
import escapeHtml from 'escape-html'

import { page } from './webPage'

const POLICY = `
  <p>Halfpast keeps nothing about you unless you sign in, and only Groups needs that. We don't track you, and we don't sell your data.</p>

  <h2>On your phone</h2>
  <p>Saved routes, alerts, favourites, recent places, unsent posts and settings are stored only on your phone. “Clear local data” in Settings removes them.</p>

  <h2>Your location and searches</h2>
  <p>To find nearby stops, plan a trip, answer a question or time a reminder, the app sends our server your location, the places and stops you chose, or the words you typed. These requests name neither you nor your phone, and we don't store or log them. Your IP address is held briefly in memory, to limit abuse.</p>

  <h2>Your account</h2>
  <ul>
    <li>We keep your e-mail address, display name, passkeys' public keys and dates, groups, removals from groups, blocked riders, and when you joined, accepted the rules and last posted, until you delete the account.</li>
    <li>Posts and reports are deleted after ${POST_LIFETIME_HOURS} hours.</li>
    <li>A sign-in code is kept in scrambled form for up to a day, and a phone's sign-in for 90 days after its last use.</li>
  </ul>
  <p>Members of a group see your display name and posts, and its moderator sees when you joined. No rider sees your e-mail address.</p>
  <p>You can change your name or delete your account in Settings, or <a href="delete-account">delete it here</a>.</p>

  <h2>Other companies</h2>
  <ul>
    <li>Mapbox supplies the map. It sees your IP address and the area on screen, and counts the map's users.</li>
    <li>Sentry may get a report when the app crashes: the fault, your phone's model and system, and a random id.</li>
    <li>Our mail provider delivers your sign-in codes.</li>
  </ul>
  <p>They may handle this data outside Australia.</p>`

const contactSection = (address: string) => `
  <h2>Questions and complaints</h2>
  <p>Write to <a href="mailto:${address}">${address}</a>.</p>`

/** What docs/privacy.md says, for riders. Change the two together. */
export const privacyPage = (contactAddress: string | null) =>
  page(
    'Privacy policy',
    POLICY + (contactAddress ? contactSection(escapeHtml(contactAddress)) : ''),
  )
