export { readCalendar } from './read';
export { writeCalendar } from './write';
