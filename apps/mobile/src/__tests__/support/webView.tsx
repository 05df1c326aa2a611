/** react-native-webview, as a jsdom window that runs the real editor page over each platform's channel. */
import { TextDecoder, TextEncoder } from 'node:util';

import { buildSync } from 'esbuild';
import { JSDOM } from 'jsdom';
import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, View } from 'react-native';
import type { WebViewProps } from 'react-native-webview';

const [{ text: script }] = buildSync({
  entryPoints: [`${__dirname}/../../../../../packages/editor/src/main.ts`],
  bundle: true,
  write: false,
}).outputFiles;

export const pageHtml = `<body><script>${script.replaceAll('<!--', '\\x3C!--')}</script></body>`;

/** The page that is showing. */
export const webView = {
  window: null as unknown as JSDOM['window'],
  lines: () => [...webView.window.document.querySelectorAll('.cm-line')].map((line) => line.textContent),
  isEditable: () => webView.window.document.querySelector('.cm-content:not([aria-readonly])') !== null,

  /** Adds text to the end of the first line, as a phone's keyboard does: by changing the DOM. */
  typeInFirstLine(text: string) {
    webView.window.document.querySelector('.cm-line')!.append(text);
  },
};

/** jsdom has no text codecs, and lays nothing out. */
function fillGaps(window: JSDOM['window']) {
  Object.assign(window, { TextEncoder, TextDecoder });
  window.Range.prototype.getClientRects = () => [];
  window.Range.prototype.getBoundingClientRect = () => window.document.body.getBoundingClientRect();
}

function WebView({ ref, ...props }: WebViewProps & { ref: Ref<unknown> }) {
  const { html, baseUrl } = props.source as { html: string; baseUrl: string };
  const latest = useRef(props);
  latest.current = props;

  useEffect(() => {
    const { window } = new JSDOM(html, {
      url: baseUrl,
      runScripts: 'dangerously',
      pretendToBeVisual: true,
      beforeParse(window) {
        fillGaps(window);
        window.ReactNativeWebView = {
          postMessage(message: string) {
            const data = Platform.OS === 'ios' ? message.split('\0')[0] : message;
            window.setTimeout(() => latest.current.onMessage!({ nativeEvent: { data } } as never));
          },
        };
      },
    });
    webView.window = window;
    return () => window.close();
  }, [html, baseUrl]);

  useImperativeHandle(ref, () => ({
    requestFocus() {},
    postMessage(data: string) {
      const { window } = webView;
      const target = Platform.OS === 'ios' ? window : window.document;
      window.setTimeout(() => target.dispatchEvent(new window.MessageEvent('message', { data })));
    },
  }));

  return <View testID="web-view" {...props} />;
}

jest.doMock('react-native-webview', () => ({ WebView }));
