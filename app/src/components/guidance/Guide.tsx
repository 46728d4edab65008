import { useKeepAwake } from 'expo-keep-awake'
import { ScrollView } from 'react-native'

import { CueCard } from '@/components/guidance/CueCard'
import { GuidanceBanners } from '@/components/guidance/GuidanceBanners'
import { GuidanceMap } from '@/components/guidance/GuidanceMap'
import { GuidancePanel } from '@/components/guidance/GuidancePanel'
import { Screen } from '@/components/kit/Screen'
import { LiveScope } from '@/components/transit/LiveScope'
import { useGuidance } from '@/hooks/guidance/useGuidance'
import { openPlan } from '@/navigation/plan'
import type { GuidedJourney } from '@/stores/guidance'

export const Guide = ({ journey }: { journey: GuidedJourney }) => {
  const guidance = useGuidance(journey)
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const newPlan = () => openPlan(journey)

  return (
    <LiveScope query={guidance.live}>
      <Screen
        footer={
          <GuidancePanel
            guidance={guidance}
            onNewPlan={newPlan}
          />
        }
        scroll={false}
      >
        <GuidanceMap
          fix={guidance.fix}
          progress={guidance.progress}
        />
        <ScrollView
          alwaysBounceVertical={false}
          className="grow-0"
          contentContainerClassName="gap-2 px-3 pt-4 pb-2"
          tabIndex={0}
        >
          <CueCard cue={guidance.cue} />
          <GuidanceBanners
            guidance={guidance}
            onNewPlan={newPlan}
          />
        </ScrollView>
      </Screen>
    </LiveScope>
  )
}
