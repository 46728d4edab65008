export { loadGazetteer as default } from './loadGazetteer'
