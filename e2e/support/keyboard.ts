import { expect, type Locator } from '@playwright/test';

const MOST_STOPS = 80;

/** Presses Tab until the control has the focus. Every stop on the way must be in sight. */
export async function tabTo(control: Locator): Promise<void> {
  await expect(control).toBeEnabled();
  for (let stops = 0; stops < MOST_STOPS; stops++) {
    const { arrived, behind, hidden } = await control.evaluate((wanted) => {
      const focused = document.activeElement!;
      return {
        arrived: focused === wanted,
        behind: focused.compareDocumentPosition(wanted) & Node.DOCUMENT_POSITION_PRECEDING,
        hidden:
          !focused.checkVisibility() || focused.closest('[aria-hidden=true]')
            ? focused.outerHTML.slice(0, 300)
            : null,
      };
    });
    expect(hidden, 'the focus is on something hidden').toBeNull();
    if (arrived) return;
    await control.page().keyboard.press(behind ? 'Shift+Tab' : 'Tab');
  }
  throw new Error(`Tab does not reach ${control}`);
}

export async function hit(control: Locator, key: 'Enter' | 'Space' = 'Enter'): Promise<void> {
  await tabTo(control);
  await expect(control).toBeInViewport();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await control.page().keyboard.press(key);
}

export async function typeInto(field: Locator, text: string): Promise<void> {
  await tabTo(field);
  await field.page().keyboard.type(text);
}
