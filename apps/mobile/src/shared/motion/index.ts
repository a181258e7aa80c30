export { Pop, Pulse, Rise } from './Motion';
