import type { DiagramReply } from '@halfpast/contract/lineStatus'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native'

import { Banner } from '@/components/kit/Banner'
import { Text } from '@/components/kit/Text'
import { Diagram } from '@/components/line/Diagram'
import { FindBuses } from '@/components/line/FindBuses'
import { LineSummary } from '@/components/line/LineSummary'
import { LiveBanner } from '@/components/transit/LiveBanner'
import { ServiceAlerts } from '@/components/transit/ServiceAlerts'
import { useFreshness } from '@/hooks/useFreshness'
import { useNow } from '@/hooks/useNow'
import { useStationPairs } from '@/stores/stationPairs'
import { replacementText } from '@/utils/trains/closureText'
import { diagramScale } from '@/utils/trains/diagram'

export const LineView = ({ diagram }: { diagram: DiagramReply }) => {
  const { t } = useTranslation('trains')
  const { alerts, line, stations } = diagram
  const { fontScale, height, width } = useWindowDimensions()
  const now = useNow(MINUTE_MS)
  const notice = useFreshness()?.notice
  const scroller = useRef<ScrollView>(null)
  const hasScrolled = useRef(false)
  const scale = diagramScale(fontScale, width)
  const ownIds = useStationPairs(({ pairs }) => pairs)
    .map(({ from, to }) => [from.id, to.id])
    .filter((ends) => ends.every((end) => stations.some(({ id }) => id === end)))
    .flat()

  const replaced = line.reason.kind === 'replaced'

  const showOwnStation = ({ nativeEvent }: LayoutChangeEvent) => {
    const y =
      nativeEvent.layout.y + stations.findIndex(({ id }) => id === ownIds[0]) * scale.rowHeight
    if (!hasScrolled.current && !replaced && !notice && y > height / 2)
      scroller.current?.scrollTo({ animated: false, y: y - height / 2.5 })
    hasScrolled.current = true
  }

  return (
    <>
      <LineSummary line={line} />
      <ScrollView
        ref={scroller}
        className="-mx-4 flex-1"
        contentContainerClassName="px-4 pb-8"
        stickyHeaderIndices={[1]}
      >
        <View className={notice || replaced || alerts.length > 0 ? 'gap-3 pt-3' : undefined}>
          <LiveBanner />
          {replaced && (
            <FindBuses
              diagram={diagram}
              ownIds={ownIds}
            />
          )}
          <ServiceAlerts folded={alerts} />
        </View>
        <View className="bg-canvas">
          <View className="flex-row justify-between gap-4 pt-3 pb-2">
            {[...stations.slice(-1), ...stations.slice(0, 1)].map(({ id, name }, side) => (
              <Text
                key={id}
                className={side === 0 ? 'shrink' : 'shrink text-right'}
                maxFontSizeMultiplier={scale.textScale}
                size="detail"
                tone="faint"
                weight="medium"
              >
                {t('diagram.towards', { station: name })}
              </Text>
            ))}
          </View>
        </View>
        <View
          className="pt-3"
          onLayout={showOwnStation}
        >
          <Diagram
            diagram={diagram}
            ownIds={ownIds}
            scale={scale}
          />
        </View>
        <View className="gap-3">
          {line.comingReplacements.map((works) => (
            <Banner
              key={works.from}
              icon="construction"
              text={replacementText(works, line.mode, now)}
            />
          ))}
        </View>
      </ScrollView>
    </>
  )
}
