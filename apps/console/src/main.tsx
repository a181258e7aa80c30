// First, because it must run before any schema is made.
import './jitless';
import './styles.css';
import { logUncaught } from '@floodlit/client/browser';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
import { AdminGate } from './features/account';
import { keepDeskReady } from './features/desk';
import { Pages } from './navigation/Pages';
import { filterTaps } from './shared/ui';
import { keepConsoleOffline, reads } from './state';

logUncaught();
filterTaps();
keepConsoleOffline();
keepDeskReady();

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={reads.queryClient}>
      <Router base="/console">
        <AdminGate>
          <Pages />
        </AdminGate>
      </Router>
    </QueryClientProvider>
  </StrictMode>,
);
