import { renderDeveloperMenu } from './menu/renderDeveloperMenu';
import { startPreview } from './preview/startPreview';

/** A wider window shows the developer menu beside a phone-sized frame, which loads this page again. */
const MIN_MENU_WINDOW_WIDTH = 760;

if (window.self === window.top && window.innerWidth >= MIN_MENU_WINDOW_WIDTH) {
  renderDeveloperMenu();
} else {
  startPreview();
}
