import './preview.css';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {createBrowserServices} from './browserServices';
import {createBrowserStorage, DATABASE_NAME} from './browserStorage';
import {createDemoStorage} from './demoStorage';

async function renderPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  const isDemo = new URLSearchParams(location.search).has('demo');
  try {
    const storage = isDemo ? await createDemoStorage() : createBrowserStorage(DATABASE_NAME);
    root.render(<App services={createBrowserServices(storage)} />);
  } catch (error) {
    root.render(String(error));
  }
}

void renderPreview();
