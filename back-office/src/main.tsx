import './forms/configure-zod';
import './styles/base.css';
import './styles/controls.css';
import './styles/content.css';
import './styles/plots.css';
import './styles/trace.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
import { queryClient } from './api/queries';
import { App } from './App';
import { mayLeave } from './forms/unsaved';

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <Router
      base="/back-office"
      aroundNav={(navigate, to, options) => {
        if (options?.replace) return navigate(to, options);
        if (!mayLeave()) return;
        navigate(to, options);
        scrollTo(0, 0);
      }}
    >
      <App />
    </Router>
  </QueryClientProvider>,
);
