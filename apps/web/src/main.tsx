import './api/jitless';
import '@fontsource-variable/source-sans-3/index.css';
import '@fontsource/bitter/700.css';
import 'virtual:colours.css';
import './styles/index.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { followOtherTabs } from './account/session';
import { queries } from './api/client';
import { monitorRouter } from './shell/monitoring';
import { router } from './shell/router';

followOtherTabs();
const reportError = monitorRouter(router);

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queries}>
      <RouterProvider router={router} onError={reportError} />
    </QueryClientProvider>
  </StrictMode>,
);
