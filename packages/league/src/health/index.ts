import { defineRoutes, Done } from '../api';

export const healthRoutes = defineRoutes({
  check: {
    method: 'GET',
    path: '/health',
    summary: '200 when the server is ready, 503 while it cannot write to its database',
    access: 'public',
    answer: Done,
  },
});
