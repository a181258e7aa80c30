export { useAction } from '@floodlit/hooks/writes';
