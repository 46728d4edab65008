import type { Group } from '@halfpast/contract/groups'
import { router } from 'expo-router'

export const openGroup = ({ id }: Group) => router.push({ params: { id }, pathname: '/group/[id]' })

export const openGroupDetails = ({ id }: Group) =>
  router.push({ params: { id }, pathname: '/group/[id]/about' })

export const backToGroups = () => router.dismissTo('/groups')
