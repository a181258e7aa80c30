export { CalendarSettings } from './CalendarSettings';
