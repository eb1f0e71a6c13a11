import './panel.css';
import {createRoot} from 'react-dom/client';
import {PreviewPage} from './PreviewPage';

export function renderPanel(container: HTMLElement) {
  createRoot(container).render(<PreviewPage />);
}
