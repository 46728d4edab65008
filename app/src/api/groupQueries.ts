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

import { requestAsUser } from '@/api/account'
import { ACCOUNT_KEY } from '@/stores/session'

export const GROUPS_KEY = [ACCOUNT_KEY, 'groups']

const queryOf = <Reply>(schema: z.ZodType<Reply>, path: string) =>
  queryOptions({ queryFn: () => requestAsUser(schema, path), queryKey: [...GROUPS_KEY, path] })

export const ownGroupsQuery = queryOf(groupListSchema, '/groups')
export const blocksQuery = queryOf(blockListSchema, '/me/blocks')
export const groupQuery = (id: string) => queryOf(groupSchema, `/groups/${encodeURIComponent(id)}`)
export const postsQuery = (id: string) => queryOf(postListSchema, `/groups/${id}/posts`)
export const membersQuery = (id: string) => queryOf(memberListSchema, `/groups/${id}/members`)

export const matchesQuery = (json: GroupSearch) =>
  queryOptions({
    queryFn: () => requestAsUser(groupMatchesSchema, '/groups/search', { json, method: 'POST' }),
    queryKey: [...GROUPS_KEY, json],
  })
