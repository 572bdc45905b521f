import { useEffect, useState } from 'react';
import { useIsInView } from '@/hooks/screen/layout';
import { printPage } from '@/lib/platform/printing';
import type { PageViewProps } from './PageView';

/** Each page gets a new frame, or Back would step through the earlier ones. */
export function PageView({ html, label }: PageViewProps) {
  const [framed, setFramed] = useState<Document | null>(null);
  const isInView = useIsInView();

  // The browser's own shortcut would print the app, with only the part of the page that is in sight.
  useEffect(() => {
    if (!isInView) return;
    const listening = new AbortController();
    function hear(event: KeyboardEvent) {
      if (event.code !== 'KeyP' || event.shiftKey || !(event.ctrlKey || event.metaKey)) return;
      event.preventDefault();
      void printPage(html);
    }
    for (const target of [document, framed])
      target?.addEventListener('keydown', hear, { signal: listening.signal });
    return () => listening.abort();
  }, [html, framed, isInView]);

  return (
    <iframe
      key={html}
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      onLoad={({ currentTarget }) => setFramed(currentTarget.contentDocument)}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
    />
  );
}
