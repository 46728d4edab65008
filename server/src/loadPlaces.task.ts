export { loadGazetteer as default } from './places/loadGazetteer'
