export { indexTimetable as default } from './indexTimetable'
