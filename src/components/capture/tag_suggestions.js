import Plus from 'lucide-react-native/icons/plus';
import {isTypableTag} from '../../rules/capture_chips';
import {Chip} from '../controls/chip';
import {useTagSuggestions} from '../details/use_tag_suggestions';

const MAX_SUGGESTION_COUNT = 3;

/** The library's tags that start with `prefix` and are not among `chips`. */
export function TagSuggestions({prefix, chips, inkColor, onChoose}) {
  const typedTags = chips
    .filter(chip => chip.kind === 'tag')
    .map(chip => chip.value);
  return useTagSuggestions(prefix, typedTags)
    .filter(isTypableTag)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(tag => (
      <Chip
        key={tag}
        label={`#${tag}`}
        icon={Plus}
        inkColor={inkColor}
        onPress={() => onChoose(tag)}
      />
    ));
}
