// Other modules run when they are first used. This one runs before any screen, and before the
// background check, which draws none.
import { preventAutoHideAsync } from 'expo-splash-screen'

// A store starts its read as it loads, and `settleStores` can wait only for those that have.
import '@/stores/alerts'
import '@/stores/clock'
import '@/stores/codeRequest'
import '@/stores/drafts'
import '@/stores/issuedReminders'
import '@/stores/preferences'
import '@/stores/pushedReminders'
import '@/stores/recentPlaces'
import '@/stores/savedRoutes'
import '@/stores/stationPairs'
import '@/stores/tripDestinations'
import '@/translations/i18n'

// It would end at the first view, which comes before the first screen.
void preventAutoHideAsync()
