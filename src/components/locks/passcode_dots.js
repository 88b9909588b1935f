import times from 'lodash/times';
import {observer} from 'mobx-react';
import {StyleSheet, TextInput, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {PASSCODE_LENGTH} from '../../rules/passcodes';
import {TOUCH_TARGET} from '../../theme/tokens';
import {useIsMotionEnabled} from '../hooks/use_is_motion_enabled';

const SHAKE_ANIMATION = {
  animationName: {
    '20%': {transform: [{translateX: -14}]},
    '40%': {transform: [{translateX: 12}]},
    '60%': {transform: [{translateX: -8}]},
    '80%': {transform: [{translateX: 4}]},
  },
  animationDuration: 360,
};

/**
 * The dots of a usePasscodeEntry result. A transparent field on top of them
 * receives a hardware keyboard's digits and represents them to screen readers.
 */
export const PasscodeDots = observer(function PasscodeDots({
  entry,
  color,
  disabled,
}) {
  const shouldShake = useIsMotionEnabled() && entry.rejectionCount > 0;
  return (
    <View style={styles.frame}>
      <Animated.View
        key={entry.rejectionCount}
        style={[styles.dots, shouldShake && SHAKE_ANIMATION]}>
        {times(PASSCODE_LENGTH, index => (
          <View
            key={index}
            style={[
              styles.dot,
              {borderColor: color},
              index < entry.filledCount && {backgroundColor: color},
            ]}
          />
        ))}
      </Animated.View>
      <TextInput
        ref={entry.inputRef}
        aria-label={`Passcode, ${entry.digits.length} of ${PASSCODE_LENGTH} digits`}
        value={entry.digits}
        readOnly={disabled}
        inputMode="numeric"
        autoComplete="off"
        importantForAutofill="no"
        showSoftInputOnFocus={false}
        secureTextEntry
        caretHidden
        contextMenuHidden
        style={styles.input}
        onChangeText={entry.setDigits}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {height: TOUCH_TARGET, justifyContent: 'center'},
  dots: {flexDirection: 'row', gap: 18},
  dot: {width: 15, height: 15, borderWidth: 2, borderRadius: 8},
  // VoiceOver skips a view whose opacity is zero.
  input: {
    ...StyleSheet.absoluteFill,
    color: 'transparent',
    opacity: 0.02,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
