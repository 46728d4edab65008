// All that the rest of the server may know of live data. The linter keeps it to this file.
export * from './alerts/concerns'
export { likelyRange } from './estimate/likelyRange'
export { nearestRun } from './match/findRun'
export * from './runTimes'
export * from './snapshot'
export { stampOf } from './stamp'
