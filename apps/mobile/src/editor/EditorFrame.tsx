import { page } from '@tabbed/editor/assets';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { readAsset } from '../platform/assets';
import type { EditorClient, Transport } from './client';

/** Never fetched: the page is passed as text. It only gives the page an origin. */
const BASE_URL = 'https://editor.invalid/';

export interface EditorFrameProps {
  client: EditorClient;
  background: string;
  /** A phone's selection menu. These take the place of the system's items, so they include the clipboard's. */
  menuItems: { key: string; label: string }[];
  onMenuItem(key: string): void;
  onFailure(error: unknown): void;
}

/** Hosts the editor page, and brings up a new one when the system kills it. */
export function EditorFrame({ client, background, menuItems, onMenuItem, onFailure }: EditorFrameProps) {
  const webView = useRef<WebView>(null);
  const [html, setHtml] = useState<string | null>(null);
  const [generation, setGeneration] = useState(0);

  useEffect(() => {
    readAsset(page).then(setHtml, onFailure);
    return () => client.detach();
  }, [client, onFailure]);

  const transport: Transport = {
    send: (message) => webView.current?.postMessage(JSON.stringify(message)),
    focus: () => webView.current?.requestFocus(),
  };
  const restart = () => {
    client.detach();
    setGeneration((count) => count + 1);
  };

  if (html === null) return null;
  return (
    <WebView
      key={generation}
      ref={webView}
      source={{ html, baseUrl: BASE_URL }}
      style={[styles.fill, { backgroundColor: background }]}
      onMessage={({ nativeEvent }) => client.receive(JSON.parse(nativeEvent.data), transport)}
      menuItems={menuItems}
      onCustomMenuSelection={({ nativeEvent }) => onMenuItem(nativeEvent.key)}
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
      // A URL outside the whitelist would open in the browser, so all pass it and are refused here.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      automaticallyAdjustContentInsets={false}
      scrollEnabled={false}
      overScrollMode="never"
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
