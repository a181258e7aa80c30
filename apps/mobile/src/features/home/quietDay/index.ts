export { QuietDayCards } from './QuietDayCards';
