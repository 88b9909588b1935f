import {observer} from 'mobx-react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getFontStyle} from '../../theme/fonts';
import {GAP, MARGIN} from '../../theme/tokens';
import {AppLogo} from '../controls/app_logo';
import {Text} from '../controls/text';
import {useWindowLayout} from '../hooks/use_window_layout';
import {IconBadge} from '../style/icon_badge';
import {Keypad} from './keypad';
import {PasscodeDots} from './passcode_dots';
import {PasscodeStatus} from './passcode_status';
import {usePadStyle} from './use_pad_style';
import {usePasscodeEntry} from './use_passcode_entry';

// The height that the keypad leaves for the prompt, the buttons and margins.
const RESERVED_HEIGHT = {portrait: 330, landscape: 64};

/**
 * A full-screen keypad in the style of `folder`, or of the app without one.
 * `leading` is the button in the top corner, and children are further buttons.
 */
export const PasscodePad = observer(function PasscodePad({
  folder,
  title = folder?.name || 'Tuckleaf',
  message,
  error,
  leading,
  extraKey,
  disabled = false,
  hasFocus = true,
  onSubmit,
  children,
}) {
  const {color, font, icon, palette} = usePadStyle(folder);
  const {top, bottom, left, right} = useSafeAreaInsets();
  const {isLandscape, isShort} = useWindowLayout();
  const height = useWindowDimensions().height - top - bottom;
  const entry = usePasscodeEntry({hasFocus: hasFocus && !disabled, onSubmit});
  const badgeSize = isShort ? 44 : 64;
  const reservedHeight =
    RESERVED_HEIGHT[isLandscape ? 'landscape' : 'portrait'];
  const actions = <View style={styles.actions}>{children}</View>;

  return (
    <View
      style={[
        styles.screen,
        {backgroundColor: palette.tint, paddingTop: top, paddingBottom: bottom},
        {paddingLeft: left, paddingRight: right},
      ]}>
      <View style={[styles.leading, {top, left}]}>{leading}</View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[styles.content, isLandscape && styles.columns]}>
        <View style={[styles.prompt, isLandscape && styles.promptColumn]}>
          {folder ? (
            <IconBadge icon={icon} color={color} size={badgeSize} />
          ) : (
            <AppLogo size={badgeSize} />
          )}
          <Text
            variant="title"
            role="heading"
            numberOfLines={2}
            style={[
              styles.title,
              folder && getFontStyle(font, {isBold: true}),
            ]}>
            {title}
          </Text>
          <Text tone="muted" style={styles.message}>
            {message}
          </Text>
          <PasscodeDots
            entry={entry}
            color={palette.shade}
            disabled={disabled}
          />
          <PasscodeStatus error={error} rejectionCount={entry.rejectionCount} />
          {isLandscape && actions}
        </View>
        <Keypad
          maxHeight={height - reservedHeight}
          extraKey={extraKey}
          disabled={disabled}
          onDigit={entry.appendDigit}
          onDelete={entry.deleteDigit}
        />
        {!isLandscape && actions}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  screen: {flex: 1},
  leading: {position: 'absolute', zIndex: 1, margin: 6},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: MARGIN,
    paddingHorizontal: MARGIN,
    paddingVertical: 8,
  },
  columns: {flexDirection: 'row', gap: 2 * MARGIN},
  prompt: {width: '100%', maxWidth: 340, alignItems: 'center'},
  promptColumn: {flexShrink: 1},
  title: {marginTop: 8, fontSize: 24, lineHeight: 32, textAlign: 'center'},
  message: {marginVertical: 4, textAlign: 'center'},
  actions: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    justifyContent: 'center',
    columnGap: GAP,
  },
});
