export { default as logins } from '@floodlit/dev/logins.json' with { type: 'json' };
export { expect } from '@playwright/test';
export { ago } from '../../support/desk';
export { expectAccessible } from './accessibility';
export { test } from './fixtures';
export * from './page';
export { appIsSaved, socketHears, socketIsLive, WITH_MOTION } from './phone';
