import { SAMPLE_ENVIRONMENT } from '@floodlit/dev/environment';

/** Every required setting. Its database and mail addresses lead nowhere until a fixture replaces them. */
export const ENVIRONMENT = { ...SAMPLE_ENVIRONMENT, SMTP_URL: 'smtp://mail.invalid', LOG_LEVEL: 'info' };
