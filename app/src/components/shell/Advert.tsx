import { usePlatform, type AdSlotProps } from '@/platform/platform'

/** Takes no space unless the entry point handed in an `AdSlot`. */
export const Advert = (props: AdSlotProps) => {
  const { AdSlot } = usePlatform()
  return AdSlot ? <AdSlot {...props} /> : null
}
