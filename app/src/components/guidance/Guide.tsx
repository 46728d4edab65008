import { useKeepAwake } from 'expo-keep-awake'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CueCard } from '@/components/guidance/CueCard'
import { GuidanceMap } from '@/components/guidance/GuidanceMap'
import { GuidancePanel } from '@/components/guidance/GuidancePanel'
import { Banner } from '@/components/kit/Banner'
import { Screen } from '@/components/kit/Screen'
import { ApproximateLocation } from '@/components/map/ApproximateLocation'
import { LiveScope } from '@/components/transit/LiveScope'
import { useGuidance } from '@/hooks/guidance/useGuidance'
import { openPlan } from '@/navigation/plan'
import type { GuidedJourney } from '@/stores/guidance'
import { isSharpEnough } from '@/utils/guidance/progress'

export const Guide = ({ journey }: { journey: GuidedJourney }) => {
  const { t } = useTranslation('guidance')
  const { cue, fix, lost, outdated, progress, rerouteFailed, skip, stage, trouble } =
    useGuidance(journey)
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const newPlan = {
    label: t('newPlan'),
    onPress: () => openPlan({ destination: journey.destination }),
  }

  return (
    <Screen
      footer={
        <LiveScope query={{ outdated }}>
          <GuidancePanel
            cue={cue}
            onSkip={skip}
            stage={stage}
          />
        </LiveScope>
      }
      scroll={false}
    >
      <GuidanceMap
        fix={fix}
        progress={progress}
      />
      <View className="gap-2 px-3 pt-4">
        <CueCard cue={cue} />
        {stage !== 'arrived' && !(fix && isSharpEnough(fix, progress)) && (
          <Banner
            icon="locate"
            text={t(fix ? 'vague' : 'finding')}
          />
        )}
        <ApproximateLocation />
        {lost && (
          <Banner
            icon="route-off"
            text={t(rerouteFailed ? 'rerouteFailed' : 'rerouting')}
            tone="warn"
          />
        )}
        {trouble ? (
          <Banner
            action={newPlan}
            icon="triangle-alert"
            text={trouble}
            tone="bad"
          />
        ) : null}
      </View>
    </Screen>
  )
}
