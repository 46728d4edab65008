import type { Group } from '@halfpast/contract/groups'
import { router } from 'expo-router'

import { defineSheet } from '@/navigation/defineSheet'

export const openGroup = ({ id }: Group) =>
  router.navigate({ params: { id }, pathname: '/group/[id]' })

export const openGroupDetails = ({ id }: Group) =>
  router.navigate({ params: { id }, pathname: '/group/[id]/about' })

export const backToGroups = () => router.dismissTo('/groups')

export const openRouteGroup = (routeId: string) =>
  router.dismissTo({ params: { routeId }, pathname: '/groups' })

export const stopGroupsSheet = defineSheet<{ stopId: string }>('/stop-groups')

export const rulesSheet = defineSheet<{ onAccepted: () => void }>('/rules')

export const displayNameSheet = defineSheet<{ name: string }>('/display-name')
