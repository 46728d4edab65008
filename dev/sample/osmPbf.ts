import { deflateSync } from 'node:zlib'

import type { LatLon } from '@halfpast/contract/geo'
import protobuf from 'protobufjs'

type Tags = Record<string, string>

/** With no `tags`, a residential street. */
type Way = { name?: string; tags?: Tags; points: LatLon[] }

type Features = {
  nodes?: (LatLon & { tags: Tags })[]
  relations?: { tags: Tags; lines: LatLon[][] }[]
}

/** The few fields of OpenStreetMap's PBF format that a small extract needs. */
const { root } = protobuf.parse(`
  syntax = "proto3";
  message BlobHeader { string type = 1; int32 size = 3; }
  message Blob { int32 rawSize = 2; bytes deflated = 3; }
  message OSMHeader { repeated string features = 4; }
  message OSMData { Strings strings = 1; repeated Group groups = 2; }
  message Strings { repeated string all = 1; }
  message Group { repeated Node nodes = 1; repeated Way ways = 3; repeated Relation relations = 4; }
  message Node { sint64 id = 1; repeated uint32 keys = 2; repeated uint32 values = 3; sint64 lat = 8; sint64 lon = 9; }
  message Way { int64 id = 1; repeated uint32 keys = 2; repeated uint32 values = 3; repeated sint64 steps = 8; }
  message Relation {
    int64 id = 1; repeated uint32 keys = 2; repeated uint32 values = 3;
    repeated int32 roles = 8; repeated sint64 steps = 9; repeated int32 types = 10;
  }
`)

const UNITS_PER_DEGREE = 1e7
const WAY_MEMBER = 1

const encode = (type: string, fields: object) => root.lookupType(type).encode(fields).finish()

const fileBlock = (type: 'OSMHeader' | 'OSMData', fields: object) => {
  const raw = encode(type, fields)
  const blob = encode('Blob', { rawSize: raw.length, deflated: deflateSync(raw) })
  const header = encode('BlobHeader', { type, size: blob.length })
  const length = Buffer.alloc(4)
  length.writeUInt32BE(header.length)
  return Buffer.concat([length, header, blob])
}

const stepsOf = (ids: number[]) => ids.map((id, at) => id - (ids[at - 1] ?? 0))

/** Ways as an .osm.pbf file. They join wherever they share a point. */
export const osmPbfOf = (streets: Way[], features: Features = {}) => {
  const strings = ['']
  const indexOf = (text: string) =>
    strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1
  const tagged = (tags: Tags) => ({
    keys: Object.keys(tags).map(indexOf),
    values: Object.values(tags).map(indexOf),
  })

  const nodes = new Map<string, LatLon & { id: number }>()
  const addNode = (point: LatLon & { tags?: Tags }) => {
    const lat = Math.round(point.lat * UNITS_PER_DEGREE)
    const lon = Math.round(point.lon * UNITS_PER_DEGREE)
    const node = nodes.get(`${lat} ${lon}`) ?? {
      id: nodes.size + 1,
      lat,
      lon,
      ...tagged(point.tags ?? {}),
    }
    nodes.set(`${lat} ${lon}`, node)
    return node.id
  }
  const ways: object[] = []
  const addWay = (points: LatLon[], tags: Tags) =>
    ways.push({ id: ways.length + 1, ...tagged(tags), steps: stepsOf(points.map(addNode)) })

  features.nodes?.forEach(addNode)
  for (const { name, tags = { highway: 'residential' }, points } of streets)
    addWay(points, name ? { ...tags, name } : tags)
  const relations = (features.relations ?? []).map(({ tags, lines }, index) => ({
    id: index + 1,
    ...tagged(tags),
    roles: lines.map(() => indexOf('outer')),
    steps: stepsOf(lines.map((line) => addWay(line, {}))),
    types: lines.map(() => WAY_MEMBER),
  }))
  return Buffer.concat([
    fileBlock('OSMHeader', { features: ['OsmSchema-V0.6'] }),
    ...[{ nodes: [...nodes.values()] }, { ways }, { relations }].map((group) =>
      fileBlock('OSMData', { strings: { all: strings }, groups: [group] }),
    ),
  ])
}
