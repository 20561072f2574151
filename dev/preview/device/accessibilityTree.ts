const HIDDEN_CONTROLS_SELECTOR =
  '[aria-hidden="true"]:has(button, input, textarea, [tabindex])';
const UNNAMED_DIALOG_SELECTOR = '[role="dialog"]:not([aria-label])';

/** On a phone, aria-hidden also removes focus from a subtree. A browser needs `inert` for that. */
function updateInertSubtrees(): void {
  for (const element of document.querySelectorAll(
    `[inert], ${HIDDEN_CONTROLS_SELECTOR}`,
  )) {
    element.toggleAttribute('inert', element.ariaHidden === 'true');
  }
}

/** react-native-web gives each Modal the dialog role, and element-dropdown passes it no name. */
function labelDialogs(): void {
  for (const dialog of document.querySelectorAll(UNNAMED_DIALOG_SELECTOR)) {
    dialog.ariaLabel =
      dialog.querySelector('[role="heading"]')?.textContent ?? null;
  }
}

/** Keeps the browser's focus order and dialog names equivalent to a phone's. */
export function observeAccessibilityTree(): void {
  const observer = new MutationObserver(() => {
    updateInertSubtrees();
    labelDialogs();
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden', 'role'],
  });
}
