import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/kit/Card'
import { Icon } from '@/components/kit/Icon'
import { IconButton } from '@/components/kit/IconButton'
import { Loaded } from '@/components/kit/Loaded'
import { Skeleton } from '@/components/kit/Skeleton'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { PairRides } from '@/components/trains/PairRides'
import { Freshness } from '@/components/transit/Freshness'
import { LineColors } from '@/components/transit/LineColors'
import { LiveScope } from '@/components/transit/LiveScope'
import { useTrainsBetween } from '@/hooks/trains/useTrainsBetween'
import { openPairEditor } from '@/navigation/trains'
import { pairKey, swapPair, type StationPair } from '@/stores/stationPairs'
import { lineColorOf } from '@/utils/trains/lineColor'
import { sharedLineIds } from '@/utils/trains/stationSearch'

export const PairCard = ({ pair, rows }: { pair: StationPair; rows: number }) => {
  const { t } = useTranslation('trains')
  const { from, to } = pair
  const query = useTrainsBetween(from.id, to.id)
  const color = lineColorOf(sharedLineIds(from, to))
  const names = { from: from.name, to: to.name }

  return (
    <LiveScope query={query}>
      <LineColors color={color}>
        <Card className="py-0.5">
          <View className="flex-row items-center gap-2">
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
                tone="faint"
              />
            </Touchable>
            <IconButton
              className="-mr-2.5"
              icon="arrow-up-down"
              label={t('pair.swap', names)}
              onPress={() => swapPair(pair)}
            />
          </View>
          {query.outdated && query.error !== null && (
            <View className="items-start pb-2.5">
              <Freshness />
            </View>
          )}
          <Loaded
            query={query}
            skeleton={
              <View className="pb-3.5">
                <Skeleton
                  height={70}
                  rows={rows}
                />
              </View>
            }
          >
            {(reply) => (
              <PairRides
                mode={from.mode}
                reply={reply}
                rows={rows}
              />
            )}
          </Loaded>
        </Card>
      </LineColors>
    </LiveScope>
  )
}
