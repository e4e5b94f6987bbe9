import markUrl from '@spotlit/common/assets/mark.svg';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from './api';
import { ConfirmHost } from './components/ui/confirm';
import { ToastHost } from './components/ui/toast';
import { routes } from './routes';

const router = createBrowserRouter(routes, { basename: '/console' });

export function App(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <link rel="icon" href={markUrl} />
      <RouterProvider router={router} />
      <ConfirmHost />
      <ToastHost />
    </QueryClientProvider>
  );
}
