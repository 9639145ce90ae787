import { createRoot } from 'react-dom/client';
import { App } from '../../mobile/App';
import { previewAdapters } from './adapters';

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html must contain an element with id "root"');
}

createRoot(rootElement).render(<App adapters={previewAdapters} />);
