import {useEffect, useImperativeHandle, useRef} from 'react';

const FRAME_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};

/** An iframe that behaves as react-native-webview does. */
export function EditorHost({html, onLoad, onMessage, ref}) {
  const frameRef = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: json => frameRef.current.contentWindow.postMessage(json),
      requestFocus: () => frameRef.current.contentWindow.focus(),
    }),
    [],
  );

  useEffect(() => {
    // On a phone, only a text input takes the focus away from a WebView.
    function keepFocus(event) {
      const isInput = event.target.matches('input, textarea');
      if (document.activeElement === frameRef.current && !isInput) {
        event.preventDefault();
      }
    }
    document.addEventListener('mousedown', keepFocus, true);
    return () => document.removeEventListener('mousedown', keepFocus, true);
  }, []);

  function connectPage() {
    frameRef.current.contentWindow.ReactNativeWebView = {
      postMessage: json => queueMicrotask(() => onMessage(json)),
    };
    onLoad();
  }

  return (
    <iframe
      ref={frameRef}
      title="Note editor"
      // Otherwise react-native-web sets -1 when a closing sheet restores the focus.
      tabIndex={0}
      srcDoc={html}
      style={FRAME_STYLE}
      onLoad={connectPage}
    />
  );
}
