import { WebView } from 'react-native-webview';

export interface PageViewProps {
  html: string;
  label: string;
}

/** Shows a page that the server made. */
export function PageView({ html, label }: PageViewProps) {
  return (
    <WebView aria-label={label} source={{ html }} originWhitelist={['about:*']} javaScriptEnabled={false} />
  );
}
