import type { RouteBadge } from '@halfpast/contract/network'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Chip } from '@/components/kit/Chip'
import { useToday } from '@/hooks/plan/useToday'
import { whenSheet } from '@/navigation/plan'
import { NOW } from '@/utils/plan/journey'
import { timeAndDay } from '@/utils/plan/wording'
import { linesFirst, type BoardChoice } from '@/utils/stop/board'

interface Props {
  routes: RouteBadge[]
  choice: BoardChoice
  onChange: (choice: BoardChoice) => void
}

export const BoardChips = ({ choice: { atMs, route }, onChange, routes }: Props) => {
  const { t } = useTranslation('stop')
  const today = useToday()

  const askForTime = () =>
    whenSheet.open({
      forBoard: true,
      initial: atMs === undefined ? NOW : { atMs, kind: 'depart' },
      onChoose: (when) => onChange({ atMs: when.kind === 'now' ? undefined : when.atMs, route }),
    })

  return (
    <View>
      <ScrollView
        contentContainerClassName="gap-2 px-4 pb-2"
        horizontal
        showsHorizontalScrollIndicator={false}
      >
        <Chip
          icon="clock"
          label={atMs === undefined ? t('now') : timeAndDay(atMs, today)}
          onPress={askForTime}
        />
        {routes.length > 1 && (
          <View
            aria-label={t('routes')}
            className="flex-row gap-2"
            role="radiogroup"
          >
            {[undefined, ...linesFirst(routes)].map((each) => (
              <Chip
                key={each?.id ?? ''}
                checked={each?.id === route?.id}
                label={each?.name ?? t('all')}
                onPress={() => onChange({ atMs, route: each })}
                role="radio"
              />
            ))}
          </View>
        )}
      </ScrollView>
    </View>
  )
}
