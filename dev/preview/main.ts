import './fonts.css';

const PANEL_MIN_WIDTH = 800;

const container = document.body.appendChild(document.createElement('div'));
container.id = 'root';

// The panel loads this page again in a phone-sized iframe, so that window
// dimensions, sheets and gestures behave as they do on a phone.
if (window.self === window.top && window.innerWidth >= PANEL_MIN_WIDTH) {
  import('./panel/renderPanel').then(({renderPanel}) => renderPanel(container));
} else {
  import('./phone/renderPhone').then(({renderPhone}) => renderPhone(container));
}
