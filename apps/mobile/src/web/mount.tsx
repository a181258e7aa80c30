import { registerRootComponent } from 'expo';
import { App, type AppProps } from '../App';

export const mount = (props: AppProps) => registerRootComponent(() => <App {...props} />);
