import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {files} from '../platform/files';

// iOS gives an HTML string no file access, so the page is a file above the
// libraries' directories.
const PAGE_PATH = 'editor.html';

// The WebView hands a URL outside this list to the system, instead of asking.
const ALL_ORIGINS = ['*'];
// The WebView warns if it receives another array after its first render.
const NO_DATA_DETECTORS = ['none'];

const isPageRequest = ({url}) =>
  url.startsWith('file:') && url.endsWith(`/${PAGE_PATH}`);

let isPageWritten = false;

/** Writes the page once per launch, since an app update changes it. */
async function writePage(html) {
  if (!isPageWritten) {
    await files.writeBytes(PAGE_PATH, new TextEncoder().encode(html));
    isPageWritten = true;
  }
}

export function EditorHost({
  html,
  onLoad,
  onMessage,
  onTerminate,
  onError,
  ref,
}) {
  const webViewRef = useRef(null);
  const [canLoad, setCanLoad] = useState(isPageWritten);
  const [terminationCount, setTerminationCount] = useState(0);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: json => webViewRef.current?.postMessage(json),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  useEffect(() => {
    writePage(html).then(() => setCanLoad(true), onError);
  }, [html, onError]);

  /** Android cannot reuse a WebView whose renderer process has died. */
  function remountWebView() {
    onTerminate();
    setTerminationCount(count => count + 1);
  }

  return (
    canLoad && (
      <WebView
        key={terminationCount}
        ref={webViewRef}
        source={{uri: files.getUrl(PAGE_PATH)}}
        style={styles.webView}
        allowFileAccess
        allowingReadAccessToURL={files.getUrl('')}
        allowsLinkPreview={false}
        automaticallyAdjustContentInsets={false}
        dataDetectorTypes={NO_DATA_DETECTORS}
        decelerationRate={0.998}
        hideKeyboardAccessoryView
        keyboardDisplayRequiresUserAction={false}
        originWhitelist={ALL_ORIGINS}
        // The screen already shrinks the WebView to clear the keyboard.
        removeIosKeyboardObserver
        setBuiltInZoomControls={false}
        // The page's sizes already include the system's text size.
        textZoom={100}
        onContentProcessDidTerminate={remountWebView}
        onError={({nativeEvent}) => onError(new Error(nativeEvent.description))}
        onLoad={() => onLoad()}
        onMessage={({nativeEvent}) => onMessage(nativeEvent.data)}
        onRenderProcessGone={remountWebView}
        onShouldStartLoadWithRequest={isPageRequest}
      />
    )
  );
}

const styles = StyleSheet.create({webView: {backgroundColor: 'transparent'}});
