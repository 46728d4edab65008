import { createReadStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import { inflateSync } from 'node:zlib'

import type { LatLon } from '@halfpast/contract/geo'
import { OSMTransform, parse } from 'osm-pbf-parser-node'

type Member = { type: string; ref: number; role: string }

type Items<Key extends string> = {
  [Type in keyof Shapes]: Shapes[Type] & {
    type: Type
    id: number
    tags?: Partial<Record<Key, string>>
  }
}
type Shapes = { node: LatLon; way: { refs: number[] }; relation: { members: Member[] } }

/**
 * Gives a function that visits every item of one type in an OpenStreetMap extract, with the tags
 * in `keys`. It streams the file, and after the first pass unpacks only the blocks of that type.
 */
export const scannerOf = <Key extends string>(file: string, keys: readonly Key[]) => {
  const typesOfBlock: Set<string>[] = []
  const withTags = { node: [...keys], way: [...keys], relation: [...keys] }

  return <Type extends keyof Shapes>(type: Type, visit: (item: Items<Key>[Type]) => void) => {
    const reader = new OSMTransform({ withTags, writeRaw: true })
    return pipeline(createReadStream(file), reader, async (blocks: AsyncIterable<unknown>) => {
      let index = 0
      for await (const block of blocks) {
        if (Buffer.isBuffer(block) && (typesOfBlock[index]?.has(type) ?? true)) {
          const types = (typesOfBlock[index] ??= new Set())
          for (const item of parse(inflateSync(block), reader) as Items<Key>[Type][]) {
            types.add(item.type)
            if (item.type === type) visit(item)
          }
        }
        index++
      }
    })
  }
}
