export { loadStreetGraph as default } from './streets/load'
