import { clearReplies } from '@/api/offline/cache'
import { cancelNotifications, type Delivery } from '@/reminders/matchPhone'
import { syncReminders } from '@/reminders/syncReminders'
import { clearStores } from '@/stores/persisted'

export const clearLocalData = async (delivery: Delivery) => {
  // This comes first, since only a store knows what a gateway holds.
  await cancelNotifications(delivery)
  await clearStores()
  await Promise.all([syncReminders(delivery), clearReplies()])
}
