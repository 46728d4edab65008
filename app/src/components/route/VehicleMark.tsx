import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Icon } from '@/components/kit/Icon'
import { Touchable } from '@/components/kit/Touchable'
import { MODE_ICONS } from '@/constants/modes'
import { useOutdated } from '@/hooks/useFreshness'
import { openTrip } from '@/navigation/transit'
import { presentStatus, spokenCall } from '@/utils/calls/present'
import { FADED_OPACITY, type MapVehicle } from '@/utils/map/vehicleSource'

const GROUNDS = { bad: 'bg-bad', faint: 'bg-faint', good: 'bg-good', warn: 'bg-warn' }

interface Props {
  vehicle: MapVehicle
  stopName: string
  faded: boolean
}

export const VehicleMark = ({ faded, stopName, vehicle }: Props) => {
  const { t } = useTranslation(['route', 'common'])
  const status = presentStatus(vehicle, useOutdated())
  const { mode } = vehicle.route

  return (
    <Touchable
      aria-label={spokenCall(status, [
        t('vehicle', { mode: t(`common:modes.${mode}`), stop: stopName }),
      ])}
      className="w-11 items-center justify-center"
      onPress={() => openTrip(vehicle)}
    >
      <View className="bg-canvas rounded-full p-0.5">
        <View
          className={cn(
            'size-7 items-center justify-center rounded-full',
            GROUNDS[status.statusTone],
          )}
          style={faded && { opacity: FADED_OPACITY }}
        >
          <Icon
            name={MODE_ICONS[mode]}
            size={16}
            tone="canvas"
          />
        </View>
      </View>
    </Touchable>
  )
}
