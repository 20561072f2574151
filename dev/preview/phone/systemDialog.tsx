import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './systemDialog.css';

interface SystemDialogOptions {
  title: string;
  layout: 'alert' | 'sheet';
}

/** Shows a dialog of the simulated operating system above the app. Resolves to null if it is dismissed. */
export function showSystemDialog<Result>(
  { title, layout }: SystemDialogOptions,
  renderContent: (close: (result: Result | null) => void) => ReactNode,
): Promise<Result | null> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise(resolve => {
    function closeDialog(result: Result | null): void {
      root.unmount();
      container.remove();
      resolve(result);
    }
    root.render(
      <dialog
        ref={dialog => dialog?.showModal()}
        className="system-dialog"
        data-layout={layout}
        aria-label={title}
        onClose={() => closeDialog(null)}
      >
        <h2 tabIndex={-1}>{title}</h2>
        {renderContent(closeDialog)}
      </dialog>,
    );
  });
}
