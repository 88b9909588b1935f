import {observer} from 'mobx-react';
import {useContext, useLayoutEffect, useReducer} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  MARGIN,
  MAX_COLUMN_WIDTH,
  RADIUS,
  RAISED_SHADOW,
} from '../../theme/tokens';
import {useIsMotionEnabled} from '../hooks/use_is_motion_enabled';
import {createThemedStyles} from '../hooks/use_theme';
import {useWindowLayout} from '../hooks/use_window_layout';
import {SheetContext} from './sheet_context';
import {SheetHeader} from './sheet_header';
import {showKeyboardForAutoFocus} from './show_keyboard';

const CLOSE_ANIMATION = {duration: 140};
// In portrait, a tall sheet leaves some backdrop above it to tap.
const MAX_SCROLL_HEIGHT_RATIO = 0.75;
const BACKDROP_PROPS = {role: 'button', 'aria-label': 'Close'};

/**
 * A bottom sheet, rendered by a component that `sheets.open` was given.
 * `onRequestClose` can return false to refuse a dismissal. With `isScrollable`
 * false, the children must shrink and scroll by themselves.
 */
export const Sheet = observer(function Sheet({
  title,
  leading,
  trailing,
  height,
  isScrollable = true,
  isDimmed = true,
  contentStyle,
  onRequestClose,
  children,
}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {contentWidth, isLandscape} = useWindowLayout();
  const maxHeight = useWindowDimensions().height * MAX_SCROLL_HEIGHT_RATIO;
  const {index, isOpen, upperLayer, actionSheetRef, close, remove} =
    useContext(SheetContext);
  const maxWidth = Math.min(contentWidth, MAX_COLUMN_WIDTH);

  // ActionSheet repositions only when its content is laid out, so a change of
  // the window's size also changes the content's height by one point.
  const [spacerHeight, toggleSpacer] = useReducer(current => 1 - current, 0);

  useLayoutEffect(() => actionSheetRef.current.show(), [actionSheetRef]);

  function requestClose() {
    if (onRequestClose?.() !== false) {
      close();
    }
  }

  return (
    <ActionSheet
      ref={actionSheetRef}
      id={`sheet-${index}`}
      animated={useIsMotionEnabled()}
      closeAnimationConfig={CLOSE_ANIMATION}
      // iOS sends no touches to a backdrop whose opacity is zero.
      overlayColor={isDimmed ? 'black' : 'transparent'}
      defaultOverlayOpacity={0.45}
      backdropProps={BACKDROP_PROPS}
      containerStyle={[styles.container, {height, maxWidth}]}
      ExtraOverlayComponent={
        <View style={styles.upperLayer} onLayout={toggleSpacer}>
          {upperLayer}
        </View>
      }
      onOpen={showKeyboardForAutoFocus}
      onRequestClose={onRequestClose}
      onClose={remove}>
      {isOpen && (
        <>
          <SheetHeader
            title={title}
            leading={leading}
            trailing={trailing}
            style={{marginTop: spacerHeight}}
            onSwipeDown={requestClose}
          />
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={!isLandscape && {maxHeight}}
              contentContainerStyle={[
                bottom === 0 && styles.content,
                contentStyle,
              ]}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </>
      )}
    </ActionSheet>
  );
});

const useStyles = createThemedStyles(theme => ({
  container: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.surface,
    // The ring separates an undimmed sheet from a note of the same colour.
    boxShadow: `0 0 0 1px ${theme.line}, ${RAISED_SHADOW}`,
  },
  upperLayer: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  content: {paddingBottom: MARGIN},
}));
