import { useState } from 'react';

export function CopyButton({ text, label }: { text: string; label: string }) {
  const [isCopied, setIsCopied] = useState(false);

  async function copyText(): Promise<void> {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
  }

  return (
    <button type="button" onClick={copyText} onBlur={() => setIsCopied(false)}>
      {isCopied ? 'Copied' : label}
    </button>
  );
}
