import { controlsOf, FIELDS } from './controls';

const LAYERS = 'main, [aria-modal]';
/** Moving the focus forces a layout, so unless keys are in use it waits for the screen to be drawn. */
const DRAWN_MS = 200;

/** For each screen or sheet, the control that last had the focus and its place among the others. */
const visited = new WeakMap<Element, { control: HTMLElement; place: number }>();
let watching = false;
let byKey = false;
let waiting: ReturnType<typeof setTimeout> | undefined;

function remember({ target }: Event): void {
  const control = target as HTMLElement;
  const layer = control.closest(LAYERS);
  if (layer) visited.set(layer, { control, place: controlsOf(layer).indexOf(control) });
}

/** Where the focus was, or on what took that control's place, or else on the heading. */
function settle(): void {
  const layer = [...document.querySelectorAll<HTMLElement>(LAYERS)].findLast(
    (it) => it.getClientRects().length > 0,
  );
  if (!layer || layer.contains(document.activeElement)) return;
  const last = visited.get(layer);
  const control = last && (last.control.isConnected ? last.control : controlsOf(layer)[last.place]);
  const target = control ?? layer.querySelector('h1') ?? layer;
  if (!control) {
    target.tabIndex = -1;
    // A ring would make a heading look like a control.
    target.style.outline = 'none';
  }
  target.focus({ preventScroll: true });
}

/** A control that is pressed by key may go away, as Pause does, and would take the focus with it. */
function watch(): void {
  const changes = new MutationObserver(() => {
    if (document.activeElement === document.body) focusFront();
  });
  const onKey = ({ target }: Event): void => {
    byKey = true;
    clearTimeout(waiting);
    // A field lets the focus go on purpose, to put a phone's keyboard away.
    if ((target as Element).matches(FIELDS)) changes.disconnect();
    else
      changes.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['disabled'],
      });
  };
  const onPointer = (): void => {
    byKey = false;
    changes.disconnect();
  };
  document.addEventListener('focusin', remember);
  document.addEventListener('keydown', onKey, true);
  document.addEventListener('pointerdown', onPointer, true);
}

export function focusFront(): void {
  if (!watching) watch();
  watching = true;
  // A page that has just loaded leaves the focus to the browser.
  if (navigator.userActivation?.hasBeenActive === false) return;
  clearTimeout(waiting);
  if (byKey) requestAnimationFrame(settle);
  else waiting = setTimeout(settle, DRAWN_MS);
}
