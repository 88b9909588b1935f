import {observer} from 'mobx-react';
import {useContext, useLayoutEffect, useReducer} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  MARGIN,
  MAX_COLUMN_WIDTH,
  RADIUS,
  RAISED_SHADOW,
} from '../../theme/tokens';
import {Text} from '../controls/text';
import {useIsMotionEnabled} from '../hooks/use_is_motion_enabled';
import {createThemedStyles} from '../hooks/use_theme';
import {useWindowLayout} from '../hooks/use_window_layout';
import {SheetContext} from './sheet_context';
import {SheetLayer} from './sheet_layer';

const CLOSE_ANIMATION = {duration: 140};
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
  const {contentWidth} = useWindowLayout();
  const {index, actionSheetRef, remove} = useContext(SheetContext);
  const maxWidth = Math.min(contentWidth, MAX_COLUMN_WIDTH);

  // ActionSheet repositions only when its content is laid out, so a change of
  // the window's size also changes the content's height by one point.
  const [spacerHeight, toggleSpacer] = useReducer(current => 1 - current, 0);

  useLayoutEffect(() => actionSheetRef.current.show(), [actionSheetRef]);

  return (
    <ActionSheet
      ref={actionSheetRef}
      id={`sheet-${index}`}
      animated={useIsMotionEnabled()}
      closeAnimationConfig={CLOSE_ANIMATION}
      headerAlwaysVisible
      defaultOverlayOpacity={isDimmed ? 0.45 : 0}
      backdropProps={BACKDROP_PROPS}
      containerStyle={[styles.container, {height, maxWidth}]}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={
        <View style={styles.upperLayer} onLayout={toggleSpacer}>
          <SheetLayer index={index + 1} />
        </View>
      }
      onRequestClose={onRequestClose}
      onClose={remove}>
      <View style={[styles.header, {marginTop: spacerHeight}]}>
        {leading}
        <Text
          variant="title"
          role="heading"
          numberOfLines={2}
          style={[styles.title, leading && styles.centeredTitle]}>
          {title}
        </Text>
        {trailing}
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            bottom === 0 && styles.content,
            contentStyle,
          ]}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </ActionSheet>
  );
});

const useStyles = createThemedStyles(theme => ({
  container: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.surface,
    boxShadow: RAISED_SHADOW,
  },
  upperLayer: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  indicator: {width: 38, height: 5, marginTop: 8, backgroundColor: theme.line},
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
  },
  title: {flex: 1, paddingHorizontal: 8, paddingVertical: 4},
  centeredTitle: {textAlign: 'center'},
  content: {paddingBottom: MARGIN},
}));
