import badge from '@/assets/map/badge.png'
import ferry from '@/assets/map/ferry.png'
import pointer from '@/assets/map/pointer.png'
import train from '@/assets/map/train.png'
import tram from '@/assets/map/tram.png'

/** What a renderer offers to symbol layers, by name. An `sdf` is a distance field, which layers colour. */
export const MAP_IMAGES = {
  'vehicle-badge': { image: badge, sdf: true },
  'vehicle-ferry': { image: ferry, sdf: false },
  'vehicle-pointer': { image: pointer, sdf: true },
  'vehicle-train': { image: train, sdf: false },
  'vehicle-tram': { image: tram, sdf: false },
}
