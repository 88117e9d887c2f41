/// <reference types="vite/client" />
import {createRoot} from 'react-dom/client';
import {App} from '../../app/App';
import {createBrowserPlatform} from '../../app/lib/platform/browser/browserPlatform';
import {createDevRuntime} from './devRuntime';
import '../../app/styles/page.css';

const runtime = createDevRuntime(
  window.location.origin,
  createBrowserPlatform(),
  // A built page is served by a test, whose gateway is on a free port.
  import.meta.hot ? undefined : localStorage.getItem('pushGatewayUrl'),
);

createRoot(document.getElementById('root')!).render(<App runtime={runtime} />);
