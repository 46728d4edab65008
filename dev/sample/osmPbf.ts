import { deflateSync } from 'node:zlib'

import type { LatLon } from '@halfpast/contract/geo'
import protobuf from 'protobufjs'

import type { SampleStreet } from './streets'

/** The few fields of OpenStreetMap's PBF format that a file of named ways needs. */
const { root } = protobuf.parse(`
  syntax = "proto3";
  message BlobHeader { string type = 1; int32 size = 3; }
  message Blob { int32 rawSize = 2; bytes deflated = 3; }
  message OSMHeader { repeated string features = 4; }
  message OSMData { Strings strings = 1; repeated Group groups = 2; }
  message Strings { repeated string all = 1; }
  message Group { repeated Node nodes = 1; repeated Way ways = 3; }
  message Node { sint64 id = 1; sint64 lat = 8; sint64 lon = 9; }
  message Way { int64 id = 1; repeated uint32 keys = 2; repeated uint32 values = 3; repeated sint64 steps = 8; }
`)

const UNITS_PER_DEGREE = 1e7

const encode = (type: string, fields: object) => root.lookupType(type).encode(fields).finish()

const fileBlock = (type: 'OSMHeader' | 'OSMData', fields: object) => {
  const raw = encode(type, fields)
  const blob = encode('Blob', { rawSize: raw.length, deflated: deflateSync(raw) })
  const header = encode('BlobHeader', { type, size: blob.length })
  const length = Buffer.alloc(4)
  length.writeUInt32BE(header.length)
  return Buffer.concat([length, header, blob])
}

/** Streets as an .osm.pbf file. They join wherever they share a point. */
export const osmPbfOf = (streets: SampleStreet[]) => {
  const strings = ['', 'highway', 'residential', 'name', ...streets.map(({ name }) => name)]
  const indexesOf = (...texts: string[]) => texts.map((text) => strings.indexOf(text))
  const nodes = new Map<string, LatLon & { id: number }>()
  const nodeId = (point: LatLon) => {
    const lat = Math.round(point.lat * UNITS_PER_DEGREE)
    const lon = Math.round(point.lon * UNITS_PER_DEGREE)
    const node = nodes.get(`${lat} ${lon}`) ?? { id: nodes.size + 1, lat, lon }
    nodes.set(`${lat} ${lon}`, node)
    return node.id
  }
  const ways = streets.map(({ name, points }, index) => ({
    id: index + 1,
    keys: indexesOf('highway', 'name'),
    values: indexesOf('residential', name),
    steps: points.map(nodeId).map((id, at, ids) => id - (ids[at - 1] ?? 0)),
  }))
  return Buffer.concat([
    fileBlock('OSMHeader', { features: ['OsmSchema-V0.6'] }),
    fileBlock('OSMData', {
      strings: { all: strings },
      groups: [{ nodes: [...nodes.values()] }, { ways }],
    }),
  ])
}
