import { useState, type ReactElement } from 'react';
import { useTimeout } from '../shared/useTimeout';
import { Icon } from './Icon';

const CONFIRMATION_DURATION_MS = 1500;

export function CopyButton({ text }: { text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  useTimeout(
    () => setIsCopied(false),
    isCopied ? CONFIRMATION_DURATION_MS : null,
  );

  async function copyText(): Promise<void> {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
  }

  return (
    <button aria-label={`Copy ${text}`} onClick={copyText}>
      <span>{text}</span>
      <Icon name={isCopied ? 'check' : 'content-copy'} />
    </button>
  );
}
