import type { TripReply } from '@halfpast/contract/live'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { Heading } from '@/components/kit/Heading'
import { Skeleton } from '@/components/kit/Skeleton'
import { Text } from '@/components/kit/Text'
import { OnwardRow } from '@/components/trip/OnwardRow'
import { useOnward } from '@/hooks/trip/useOnward'
import { departureKey } from '@/utils/stop/board'

interface Props {
  trip: TripReply
  call: number
  stop: string
}

export const Onward = ({ call, stop, trip }: Props) => {
  const { t } = useTranslation('trip')
  const { data, error, outdated } = useOnward(trip, call)
  // Minutes to spare are a promise, which old data cannot keep.
  const services = outdated ? undefined : data?.services

  return (
    <View className="pt-2">
      <View className="pb-2">
        <Heading>{t('onward.title', { stop })}</Heading>
      </View>
      {!services &&
        (error ? <Text tone="faint">{t('onward.failed')}</Text> : <Skeleton rows={2} />)}
      {services?.length === 0 && <Text tone="faint">{t('onward.none')}</Text>}
      {services?.map((service) => (
        <Fragment key={departureKey(service)}>
          <Divider />
          <OnwardRow service={service} />
        </Fragment>
      ))}
    </View>
  )
}
