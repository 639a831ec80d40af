import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { CardFormHostProps } from '../../global/AppDependencies';

// `originWhitelist` matches by prefix and opens every other URL in the system browser, so it passes
// all URLs to the exact comparison in `onShouldStartLoadWithRequest`.
const ALL_ORIGINS = ['*'];

function getHttpOrigin(url: string): string | null {
  return /^https?:/i.test(url) && URL.canParse(url) ? new URL(url).origin : null;
}

export function WebViewCardFormHost({
  formUrl,
  onMessage,
  onError,
}: CardFormHostProps): ReactElement {
  const formOrigin = getHttpOrigin(formUrl);

  function hasFormOrigin(url: string): boolean {
    return formOrigin !== null && getHttpOrigin(url) === formOrigin;
  }

  return (
    <WebView
      source={{ uri: formUrl }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => hasFormOrigin(url)}
      onMessage={({ nativeEvent }) => {
        if (hasFormOrigin(nativeEvent.url)) onMessage(nativeEvent.data);
      }}
      onError={() => onError()}
      onHttpError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
      // With this handler, a link to a new window opens nothing.
      onOpenWindow={() => undefined}
      incognito
      startInLoadingState
    />
  );
}
