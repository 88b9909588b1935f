import {StyleSheet, View} from 'react-native';
import {MOOD_LABELS, WEATHER_LABELS} from '../../rules/diary';
import {Icon} from '../controls/icon';
import {MOOD_ICONS, WEATHER_ICONS} from './diary_options';

export function DiaryIcons({mood, weather, color}) {
  const entries = [
    {icon: MOOD_ICONS[mood], label: `Mood: ${MOOD_LABELS[mood]}`},
    {
      icon: WEATHER_ICONS[weather],
      label: `Weather: ${WEATHER_LABELS[weather]}`,
    },
  ];
  return entries
    .filter(entry => entry.icon)
    .map(({icon, label}) => (
      <View key={label} role="img" aria-label={label} style={styles.icon}>
        <Icon icon={icon} size={18} color={color} />
      </View>
    ));
}

const styles = StyleSheet.create({icon: {paddingTop: 2}});
