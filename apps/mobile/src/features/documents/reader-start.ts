// An old web view stops at code in the PDF reader that it does not know, before any of ours can say so. So the reader's
// page leaves a mark once it has loaded, and the app looks for the mark from outside.
import type { DOMProps } from 'expo/dom';

export const LOADED_MARK = 'hasPdfReader';
const NOT_LOADED = 'pdf-reader-missing';

/** For the web view, which runs the script when its page has finished loading. It is written for the oldest of them. */
export function watchReaderStart(onFailure: () => void): Pick<DOMProps, 'injectedJavaScript' | 'onMessage'> {
  return {
    injectedJavaScript: `if (!window.${LOADED_MARK}) window.ReactNativeWebView.postMessage('{"type":"${NOT_LOADED}"}');`,
    onMessage: ({ nativeEvent }: { nativeEvent: { data: string } }) =>
      JSON.parse(nativeEvent.data).type === NOT_LOADED && onFailure(),
  };
}
