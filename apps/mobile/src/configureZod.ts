import { z } from 'zod';

// The web's content security policy forbids generated code. This must run before any schema is made.
z.config({ jitless: true });
