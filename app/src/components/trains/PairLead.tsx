import type { BetweenReply } from '@halfpast/contract/trains'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { IconButton } from '@/components/kit/IconButton'
import { Skeleton } from '@/components/kit/Skeleton'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { NextTrain } from '@/components/trains/NextTrain'
import { SolidPanel } from '@/components/trains/SolidPanel'
import { useIsListed } from '@/hooks/useCall'
import type { LiveQuery } from '@/hooks/useLiveQuery'
import { openPairEditor } from '@/navigation/trains'
import { pairKey, swapPair, type StationPair } from '@/stores/stationPairs'
import { lineColorOf } from '@/utils/trains/lineColor'
import { leadOf, noLeadText } from '@/utils/trains/pairLead'
import { sharedLineIds } from '@/utils/trains/stationSearch'

interface Props {
  pair: StationPair
  /** The same query must be in the nearest `<LiveScope>`. */
  query: LiveQuery<BetweenReply>
  className?: string
}

/** A pair's name and its next train, in the colour of that train's line. */
export const PairLead = ({ className, pair, query: { data, error } }: Props) => {
  const { t } = useTranslation('trains')
  const isListed = useIsListed()
  const { from, to } = pair
  const names = { from: from.name, to: to.name }
  const shared = sharedLineIds(from, to)
  const lead = data && leadOf(data, isListed)

  return (
    <SolidPanel
      className={className}
      color={lead?.route.color ?? lineColorOf(shared.length > 0 ? shared : from.lineIds)}
    >
      <View className="flex-row items-center gap-2 pt-0.5">
        <Touchable
          aria-label={t('pair.edit', names)}
          className="flex-1 flex-row items-center gap-1.5 py-2"
          onPress={() => openPairEditor(pairKey(pair))}
        >
          <Text
            className="shrink"
            weight="semibold"
          >
            {t('pair.name', names)}
          </Text>
          <Icon
            name="chevron-down"
            size={16}
          />
        </Touchable>
        <IconButton
          className="-mr-2.5"
          icon="arrow-up-down"
          label={t('pair.swap', names)}
          onPress={() => swapPair(pair)}
        />
      </View>
      {lead && (
        <NextTrain
          reply={data}
          ride={lead}
        />
      )}
      {data && !lead && (
        <Text
          className="pb-4"
          size="title"
          weight="semibold"
        >
          {noLeadText(data, from.mode)}
        </Text>
      )}
      {!data && !error && (
        <View className="pb-4">
          <Skeleton
            height={60}
            rows={2}
          />
        </View>
      )}
    </SolidPanel>
  )
}
