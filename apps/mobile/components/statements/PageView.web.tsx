import type { PageViewProps } from './PageView';

/** Each page gets a new frame, or Back would step through the earlier ones. */
export function PageView({ html, label }: PageViewProps) {
  return (
    <iframe
      key={html}
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
    />
  );
}
