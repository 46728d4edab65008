import {
  blockListSchema,
  groupListSchema,
  groupMatchesSchema,
  groupSchema,
  type GroupSearch,
  memberListSchema,
  postListSchema,
} from '@halfpast/contract/groups'
import { queryOptions } from '@tanstack/react-query'
import type { z } from 'zod'

import { ACCOUNT_KEY, failAsOffline } from '@/api/account'
import { request } from '@/api/client'
import { ApiRefusal } from '@/api/failures'
import { newestFirst } from '@/utils/groups/feedAfter'

export const GROUPS_KEY = [ACCOUNT_KEY, 'groups']

/** A link named a group or route that is not there, or whose id is no id at all. */
export const isMissing = (error: unknown) =>
  error instanceof ApiRefusal && (error.status === 400 || error.status === 404)

/** The rider's withheld posts keep their places, where they are told what became of each. */
const feedSchema = postListSchema.transform(({ posts, withheld }) =>
  newestFirst([...posts, ...withheld]),
)

const queryOf = <Reply>(schema: z.ZodType<Reply>, path: string) =>
  queryOptions({
    queryFn: () => request(schema, path, { asUser: true }).catch(failAsOffline),
    queryKey: [...GROUPS_KEY, path],
  })

export const ownGroupsQuery = queryOf(groupListSchema, '/groups')
export const blocksQuery = queryOf(blockListSchema, '/me/blocks')
export const groupQuery = (id: string) => queryOf(groupSchema, `/groups/${encodeURIComponent(id)}`)
export const postsQuery = (id: string) => queryOf(feedSchema, `/groups/${id}/posts`)
export const membersQuery = (id: string) => queryOf(memberListSchema, `/groups/${id}/members`)

export const matchesQuery = (json: GroupSearch) =>
  queryOptions({
    queryFn: () =>
      request(groupMatchesSchema, '/groups/search', { asUser: true, json, method: 'POST' }).catch(
        failAsOffline,
      ),
    queryKey: [...GROUPS_KEY, json],
  })
