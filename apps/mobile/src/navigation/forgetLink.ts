export { clearInitialURL as forgetLink } from 'expo-linking';
