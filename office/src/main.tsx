import './theme/fonts.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { Office } from './Office';

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <Office />
  </StrictMode>,
);
