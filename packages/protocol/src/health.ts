import { type } from 'arktype';
import { route } from './route';

export const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Whether the process is running',
  access: 'public',
  reply: type({ status: "'ok'" }),
});

export const readiness = route({
  method: 'GET',
  path: '/ready',
  summary: 'Whether the process can reach its database and take requests',
  access: 'public',
  reply: type({ status: "'ok'" }),
});
