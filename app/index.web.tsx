import {createRoot} from 'react-dom/client';
import {App} from './App';
import {createHttpApi} from './lib/api/httpApi';
import {createBrowserPlatform} from './lib/platform/browser/browserPlatform';
import {createRuntime} from './lib/services/runtime';

const runtime = createRuntime({
  api: createHttpApi(window.location.origin),
  platform: createBrowserPlatform(),
});

createRoot(document.getElementById('root')!).render(<App runtime={runtime} />);

// Browsers offer service workers over HTTPS and on localhost only.
navigator.serviceWorker?.register('/app/serviceWorker.js').catch(() => {
  // The connection dropped. The next visit tries again.
});
