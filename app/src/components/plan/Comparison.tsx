import { ScrollView, View } from 'react-native'

import { Skeleton } from '@/components/kit/Skeleton'
import { EarlierLater } from '@/components/plan/EarlierLater'
import { LeaveBy } from '@/components/plan/LeaveBy'
import { ModeChoice } from '@/components/plan/ModeChoice'
import { NoOptions } from '@/components/plan/NoOptions'
import { OptionList } from '@/components/plan/OptionList'
import { PlanHead } from '@/components/plan/PlanHead'
import { PlanNotes } from '@/components/plan/PlanNotes'
import { PlanNotices } from '@/components/plan/PlanNotices'
import { PlanRefusal } from '@/components/plan/PlanRefusal'
import { PriorityChoice } from '@/components/plan/PriorityChoice'
import { TimeAxis } from '@/components/plan/TimeAxis'
import { LiveScope } from '@/components/transit/LiveScope'
import { useAxis } from '@/hooks/plan/useAxis'
import { usePlan } from '@/hooks/plan/usePlan'
import { useSteadyUnderFinger } from '@/hooks/plan/useSteadyUnderFinger'
import { useTopOnChange } from '@/hooks/plan/useTopOnChange'
import type { Journey, PlanForm } from '@/utils/plan/journey'

/** The priority and the time axis stay in view while the cards scroll under them. */
const STICKY = [1]

/** The Plan tab once both ends are known. */
export const Comparison = ({ form, journey }: { form: PlanForm; journey: Journey }) => {
  const { keepHolding, steady: plan, touchHandlers } = useSteadyUnderFinger(usePlan(journey), form)
  const { hasRunOut, options, query } = plan
  const { axis, onLayout } = useAxis(options)
  const { onHeadLayout, scrollerRef, trackScroll } = useTopOnChange()
  const reply = hasRunOut ? undefined : query.data
  const isRefused = !query.data && query.error !== null

  const answer = () => {
    if (options.length > 0)
      return (
        <>
          <PlanNotices
            journey={journey}
            plan={plan}
          />
          <LeaveBy
            journey={journey}
            plan={plan}
          />
          <OptionList
            axis={axis}
            journey={journey}
            onLayout={onLayout}
            plan={plan}
            {...touchHandlers}
          />
          <EarlierLater options={options} />
        </>
      )
    if (reply)
      return (
        <>
          <PlanNotes
            journey={journey}
            reply={reply}
          />
          <NoOptions
            journey={journey}
            reply={reply}
          />
        </>
      )
    return query.error ? (
      <PlanRefusal
        error={query.error}
        journey={journey}
        onRetry={query.refetch}
      />
    ) : (
      <Skeleton height={108} />
    )
  }

  return (
    <ScrollView
      ref={scrollerRef}
      contentContainerClassName="pb-6"
      onScroll={({ nativeEvent }) => {
        trackScroll(nativeEvent)
        keepHolding()
      }}
      scrollEventThrottle={16}
      stickyHeaderIndices={STICKY}
    >
      <View
        className="px-4"
        onLayout={onHeadLayout}
      >
        <PlanHead canLocate>
          {!isRefused && (
            <ModeChoice
              journey={journey}
              reply={query.data}
            />
          )}
        </PlanHead>
      </View>
      <View>
        {!isRefused && (
          <View className="bg-canvas gap-1 px-4 pb-0.5">
            <PriorityChoice />
            <TimeAxis axis={axis} />
          </View>
        )}
      </View>
      <LiveScope query={query}>
        <View className="gap-1 px-4">{answer()}</View>
      </LiveScope>
    </ScrollView>
  )
}
