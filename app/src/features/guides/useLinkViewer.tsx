import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { Sheet } from '../../components/Sheet';
import { ErrorState } from '../../components/states/ErrorState';
import { ConnectionError } from '../../services/api/apiClient';

export interface LinkViewer {
  openLink(url: string): void;
  viewer: ReactNode;
}

/** Opens an article's link in a sheet, so that the reader keeps their position. */
export function useLinkViewer(): LinkViewer {
  const [url, setUrl] = useState<string | null>(null);
  const webViewRef = useRef<WebView>(null);
  const viewer = url !== null && (
    <Sheet visible contentLayout="fill" title={new URL(url).hostname} onClose={() => setUrl(null)}>
      <WebView
        ref={webViewRef}
        source={{ uri: url }}
        startInLoadingState
        renderError={() => (
          <View className="absolute inset-0 bg-card">
            <ErrorState
              error={new ConnectionError()}
              onRetry={() => webViewRef.current?.reload()}
            />
          </View>
        )}
      />
    </Sheet>
  );
  return { openLink: setUrl, viewer };
}
