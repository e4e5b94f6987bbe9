import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { startApiClient } from './api';
import { App } from './App';
import { startI18n } from './i18n/language';
import './styles.css';

startI18n();
startApiClient();

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');

createRoot(container).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
