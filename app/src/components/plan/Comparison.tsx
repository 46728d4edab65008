import { ScrollView, View } from 'react-native'

import { Skeleton } from '@/components/kit/Skeleton'
import { EarlierLater } from '@/components/plan/EarlierLater'
import { ModeChoice } from '@/components/plan/ModeChoice'
import { NoOptions } from '@/components/plan/NoOptions'
import { OptionList } from '@/components/plan/OptionList'
import { PlanHead } from '@/components/plan/PlanHead'
import { PlanNotices } from '@/components/plan/PlanNotices'
import { PlanRefusal } from '@/components/plan/PlanRefusal'
import { PriorityChoice } from '@/components/plan/PriorityChoice'
import { TimeAxis } from '@/components/plan/TimeAxis'
import { LiveScope } from '@/components/transit/LiveScope'
import { useAxis } from '@/hooks/plan/useAxis'
import { usePlan } from '@/hooks/plan/usePlan'
import { useSteadyUnderFinger } from '@/hooks/plan/useSteadyUnderFinger'
import { useTopOnChange } from '@/hooks/plan/useTopOnChange'
import { usePlanForm } from '@/stores/plan'
import type { Journey } from '@/utils/plan/journey'

/** The priority and the time axis stay in view while the cards scroll under them. */
const STICKY = [1]

/** The Plan tab once both ends are known. */
export const Comparison = ({ journey }: { journey: Journey }) => {
  const { keepHolding, steady, touchHandlers } = useSteadyUnderFinger(
    usePlan(journey),
    usePlanForm(),
  )
  const { options, query } = steady
  const { axis, onLayout } = useAxis(options)
  const { onHeadLayout, scrollerRef, trackScroll } = useTopOnChange()
  const refusal = options.length === 0 ? query.error : null

  const instead = () => {
    if (refusal)
      return (
        <PlanRefusal
          error={refusal}
          journey={journey}
          onRetry={query.refetch}
        />
      )
    return query.data ? (
      <NoOptions
        journey={journey}
        reply={query.data}
      />
    ) : (
      <Skeleton
        height={124}
        rows={3}
      />
    )
  }

  return (
    <ScrollView
      ref={scrollerRef}
      contentContainerClassName="px-4 pb-6"
      onScroll={({ nativeEvent }) => {
        trackScroll(nativeEvent)
        keepHolding()
      }}
      scrollEventThrottle={16}
      stickyHeaderIndices={STICKY}
    >
      <PlanHead
        canLocate
        onLayout={onHeadLayout}
      >
        {!refusal && (
          <ModeChoice
            journey={journey}
            reply={query.data}
          />
        )}
      </PlanHead>
      <View>
        {!refusal && (
          <View className="bg-canvas gap-2 pt-2 pb-1.5">
            <PriorityChoice />
            <TimeAxis axis={axis} />
          </View>
        )}
      </View>
      {options.length > 0 ? (
        <LiveScope query={query}>
          <View className="gap-2">
            <PlanNotices
              journey={journey}
              options={options}
              query={query}
            />
            <OptionList
              axis={axis}
              journey={journey}
              onLayout={onLayout}
              options={options}
              {...touchHandlers}
            />
            <EarlierLater options={options} />
          </View>
        </LiveScope>
      ) : (
        instead()
      )}
    </ScrollView>
  )
}
