import { launch } from '@floodlit/mobile/src/web/launch';
import { localPushGateway } from './localPushGateway';

void launch({ pushGateway: localPushGateway });
