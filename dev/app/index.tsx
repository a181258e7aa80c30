import '@floodlit/mobile/src/configureZod';
import { App } from '@floodlit/mobile/src/App';
import { registerRootComponent } from 'expo';
import { localPushGateway } from './localPushGateway';

registerRootComponent(() => <App pushGateway={localPushGateway} />);
