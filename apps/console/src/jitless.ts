import { z } from 'zod';

// Otherwise zod tries `new Function`, which the Content-Security-Policy refuses and reports.
z.config({ jitless: true });
