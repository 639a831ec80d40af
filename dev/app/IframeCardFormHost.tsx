import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { CardFormHostProps } from '../../app/src/global/AppDependencies';

export function IframeCardFormHost({
  formUrl,
  onMessage,
  onError,
}: CardFormHostProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    function handleMessage({ source, origin, data }: MessageEvent<unknown>): void {
      const isFromForm =
        source === frameRef.current?.contentWindow && origin === new URL(formUrl).origin;
      if (isFromForm && typeof data === 'string') onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [formUrl, onMessage]);

  useEffect(() => {
    // An iframe fires no event when its URL is unreachable.
    fetch(formUrl, { method: 'HEAD', mode: 'no-cors' }).catch(() => reportError());
  }, [formUrl]);

  return (
    <iframe
      ref={frameRef}
      src={formUrl}
      title="Card form"
      sandbox="allow-scripts allow-forms allow-same-origin"
      data-testid="card-form"
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
