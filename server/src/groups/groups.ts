import type { Group, GroupMatch } from '@halfpast/contract/groups'
import { sql } from 'kysely'

import { actAs, type Actor } from '../accounts/sessions'
import type { Db } from '../database/database'
import { noSuchGroup } from './access'
import { oldestLivePostTime } from './feed'
import { admit } from './members'
import type { Topic } from './topics'

const groupsAsSeenBy = (db: Db, { userId, now }: Actor) =>
  db
    .selectFrom('groups')
    .leftJoin('memberships as mine', (join) =>
      join.onRef('mine.groupId', '=', 'id').on('mine.userId', '=', userId),
    )
    .leftJoin('removals', (join) =>
      join.onRef('removals.groupId', '=', 'id').on('removals.userId', '=', userId),
    )
    .selectAll('groups')
    .select([
      'mine.role',
      sql<boolean>`removals.user_id is not null`.as('removed'),
      sql<number>`(select count(*)::int from memberships where group_id = groups.id)`.as(
        'memberCount',
      ),
      sql<number>`(
        select count(*)::int from posts
        where mine.role = 'moderator' and group_id = groups.id and state = 'reported'
          and created_at >= ${oldestLivePostTime(now)}
      )`.as('reviewCount'),
    ])

export const readGroup = (db: Db, actor: Actor, groupId: string): Promise<Group> =>
  groupsAsSeenBy(db, actor).where('id', '=', groupId).executeTakeFirstOrThrow(noSuchGroup)

export const ownGroups = async (db: Db, actor: Actor) => {
  const groups: Group[] = await groupsAsSeenBy(db, actor)
    .where((eb) => eb('mine.role', 'is not', null).or('removals.unread', '=', true))
    .orderBy('mine.position')
    .execute()
  return {
    groups: groups.filter(({ removed }) => !removed),
    removedFrom: groups.filter(({ removed }) => removed),
  }
}

export const groupsOfRoutes = (db: Db, actor: Actor, routeIds: string[]): Promise<Group[]> =>
  groupsAsSeenBy(db, actor)
    .where((eb) => eb('routeId', '=', eb.fn.any(eb.val(routeIds))))
    .execute()

export const withGroups = async (db: Db, actor: Actor, topics: Topic[]): Promise<GroupMatch[]> => {
  const groups = await groupsOfRoutes(
    db,
    actor,
    topics.map(({ route }) => route.id),
  )
  return topics.map((topic) => ({
    ...topic,
    group: groups.find(({ routeId }) => routeId === topic.route.id) ?? null,
  }))
}

export const joinGroup = (db: Db, actor: Actor, groupId: string) =>
  actAs(db, actor, async (trx) => {
    await admit(trx, actor, groupId)
    return readGroup(trx, actor, groupId)
  })

/** A route has one group, so whoever comes second joins the first one's. */
export const createGroup = (db: Db, actor: Actor, { route, name }: Topic) =>
  actAs(db, actor, async (trx) => {
    const { id } = await trx
      .insertInto('groups')
      .values({ routeId: route.id, route, name, createdBy: actor.userId })
      .onConflict((conflict) => conflict.column('routeId').doUpdateSet({ routeId: route.id }))
      .returning('id')
      .executeTakeFirstOrThrow()
    await admit(trx, actor, id)
    return readGroup(trx, actor, id)
  })
