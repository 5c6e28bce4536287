import { ensureChromium } from '../../scripts/chromium';
import { buildWeb } from '../../scripts/web/build';

export default function prepare(): void {
  ensureChromium();
  buildWeb();
}
