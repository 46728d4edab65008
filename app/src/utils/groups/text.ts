import type { Group, Rider } from '@halfpast/contract/groups'
import { t } from 'i18next'

const ns = 'groups'

export const riderName = ({ displayName }: Rider) => displayName ?? t('members.unnamed', { ns })

export const membershipText = ({ memberCount, role }: Group) => {
  const members = t('members.count', { count: memberCount, ns })
  return role === 'moderator' ? t('members.moderating', { members, ns }) : members
}

export const removalQuestion = (rider: Rider) => ({
  body: t('members.removeBody', { ns }),
  confirmLabel: t('members.removeConfirm', { ns }),
  title: t('members.removeTitle', { name: riderName(rider), ns }),
})

/** For where no route badge stands beside the name, as in "G10 Blair Athol to Marion". */
export const groupTitle = ({ name, route }: Group) =>
  name.startsWith(route.name) ? name : `${route.name} ${name}`
