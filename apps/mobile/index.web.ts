import { launch } from './src/web/launch';

void launch({});
