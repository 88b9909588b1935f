import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {buildAppearanceCss} from '../../editor/appearance_css';
import {PAGE_HTML} from '../../editor/page.generated';
import {useIsMotionEnabled} from '../hooks/use_is_motion_enabled';
import {useStores} from '../hooks/use_stores';

/** Hosts the editor page. It stays mounted under Read-only to keep the history. */
export const EditorPane = observer(function EditorPane({noteStyle, isVisible}) {
  const {editor, services, toasts} = useStores();
  const {fontScale} = useWindowDimensions();
  const {showBoundary} = useErrorBoundary();
  const isMotionEnabled = useIsMotionEnabled();
  const {page} = editor;
  const isReady = page.is_ready;

  useLayoutEffect(() => {
    if (isReady) {
      page.setAppearance(
        buildAppearanceCss(noteStyle, {fontScale, isMotionEnabled}),
      );
      toasts.reportFailure(page.sendFont(noteStyle.font));
    }
  }, [fontScale, isMotionEnabled, isReady, noteStyle, page, toasts]);

  return (
    <View
      aria-hidden={!isVisible}
      inert={!isVisible}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}>
      <services.EditorHost
        ref={page.setHost}
        html={PAGE_HTML}
        onLoad={page.connect}
        onMessage={page.receiveMessage}
        onTerminate={page.disconnect}
        onError={showBoundary}
      />
    </View>
  );
});

// "display: none" would destroy the native view.
const styles = StyleSheet.create({hidden: {opacity: 0, pointerEvents: 'none'}});
