import './phone.css';
import {createRoot} from 'react-dom/client';
import {App} from '@/app/App';
import {connectControls} from './connectControls';
import {createPreviewPlatform} from './createPreviewPlatform';
import {emulateFontScale} from './emulateFontScale';
import {followOpenWork} from './followOpenWork';
import {openPersistentStorage} from './persistentStorage';

export async function renderPhone(container: HTMLElement) {
  emulateFontScale();
  // A phone has its fonts before the first layout, and lists measure their rows once.
  const [platform] = await Promise.all([
    openPersistentStorage().then(createPreviewPlatform),
    ...Array.from(document.fonts, font => font.load()),
  ]);
  connectControls(platform);
  followOpenWork(platform);
  createRoot(container).render(<App createPlatform={async () => platform} />);
}
