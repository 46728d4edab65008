import { useTranslation } from 'react-i18next'

import { useLiveRide } from '@/hooks/guidance/useLiveRide'
import { useProgress } from '@/hooks/guidance/useProgress'
import { useVoice } from '@/hooks/guidance/useVoice'
import { useNow } from '@/hooks/useNow'
import type { GuidedJourney } from '@/stores/guidance'
import { usePreferences } from '@/stores/preferences'
import type { Cue } from '@/utils/guidance/cue'
import { ridesInPlay, troubleAhead } from '@/utils/guidance/liveRide'
import { rideCue, rideName } from '@/utils/guidance/rideCue'
import { walkCue } from '@/utils/guidance/walkCue'

export const useGuidance = ({ destination, itinerary }: GuidedJourney) => {
  const { t } = useTranslation('guidance')
  const units = usePreferences((preferences) => preferences.units)
  const following = useProgress(itinerary.legs)
  const { fix, leg, progress } = following
  const inPlay = ridesInPlay(progress)
  const riding = useLiveRide(inPlay.riding)
  const catching = useLiveRide(inPlay.catching)
  const ride = riding ?? catching
  const now = useNow()

  const present = () => {
    if (leg?.kind === 'walk')
      return {
        cue: walkCue(leg, progress.alongMeters, fix ?? leg.from, units),
        stage: 'walking',
      } as const
    if (ride) return { cue: rideCue(ride, progress), stage: riding ? 'riding' : 'waiting' } as const
    const cue: Cue = {
      detail: destination.name,
      instruction: t('arrived'),
      remaining: '',
      sign: 'arrive',
      speech: [{ id: 'arrived', text: t('arrived') }],
    }
    return { cue, stage: 'arrived' } as const
  }
  const { cue, stage } = present()
  const problem = troubleAhead(progress, { catching, riding }, now)
  const trouble = problem && t(`trouble.${problem.kind}`, { ride: rideName(problem.leg) })

  useVoice([
    ...cue.speech.map(({ id, text }) => ({
      id: `${progress.legIndex} ${progress.reroutes} ${id}`,
      text,
    })),
    ...(trouble ? [{ id: trouble, text: trouble }] : []),
  ])

  return { ...following, cue, outdated: ride?.outdated ?? false, stage, trouble }
}
