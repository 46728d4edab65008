export { readShapes as default } from './gtfs/readShapes'
