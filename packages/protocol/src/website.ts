import { type } from 'arktype';
import { route } from './route';

/** Where the server serves the app's browser build. */
export const APP_PATH = '/book';

/** The app keeps its sign-in under this name, and the website looks whether there is one. */
export const APP_SESSION_KEY = 'session';

/** Each is absent when its service is off. Both kinds of token are made to be public. */
const settingsSchema = type({
  'tiles?': { token: 'string', 'apiUrl?': 'string' },
  'monitoring?': {
    clientToken: 'string',
    applicationId: 'string',
    'site?': 'string',
    'env?': 'string',
    'version?': 'string',
    'proxy?': 'string',
  },
});

export type WebsiteSettings = typeof settingsSchema.infer;

export const getWebsiteSettings = route({
  method: 'GET',
  path: '/website/settings',
  summary: 'The map tiles and the monitoring that the website may use',
  access: 'public',
  reply: settingsSchema,
});
