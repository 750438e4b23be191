import './workbench.css';

import { palettes } from '@punnet/brand/tokens';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { renderPage } from '../renderPage';
import { Workbench } from './Workbench';

for (const [name, color] of Object.entries(palettes.light)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}

renderPage(
  <QueryClientProvider client={new QueryClient()}>
    <Workbench />
  </QueryClientProvider>,
);
