export { loadStreetGraph as default } from './load'
