import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {isWithinLength} from '../../rules/graphemes';
import {MAX_TAG_LENGTH} from '../../rules/limits';
import {
  normalizeTag,
  normalizeTags,
  TAG_TOO_LONG_MESSAGE,
} from '../../rules/tags';
import {MARGIN} from '../../theme/tokens';
import {Chip} from '../controls/chip';
import {TextField} from '../controls/text_field';
import {useCloseSheet} from '../sheets/sheet_context';
import {ChipGroup} from './chip_group';
import {DetailSheet} from './detail_sheet';
import {useTagSuggestions} from './use_tag_suggestions';

const isValidTag = text => isWithinLength(normalizeTag(text), MAX_TAG_LENGTH);

export function TagsSheet({note, onChange}) {
  const [{tags, text}, setEntry] = useState({tags: note.tags, text: ''});
  const suggestions = useTagSuggestions(text, tags);
  const closeSheet = useCloseSheet();
  const isValid = isValidTag(text);

  // The note also gets the tag that is being typed, so a lock cannot lose it.
  function updateEntry(changes) {
    const entry = {tags, text, ...changes};
    const typedTags = [entry.text].filter(isValidTag);
    setEntry(entry);
    onChange({tags: normalizeTags([...entry.tags, ...typedTags])});
  }

  function addTag(tag) {
    updateEntry({tags: normalizeTags([...tags, tag]), text: ''});
  }

  return (
    <DetailSheet
      title="Tags"
      onDone={() => isValid && closeSheet()}
      onRequestClose={() => isValid}>
      <TextField
        label="Add a tag"
        value={text}
        error={!isValid && TAG_TOO_LONG_MESSAGE}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        blurOnSubmit={false}
        enterKeyHint="next"
        style={styles.field}
        onChangeText={newText => updateEntry({text: newText})}
        onSubmitEditing={() => isValid && addTag(text)}
      />
      <ChipGroup>
        {tags.map(tag => (
          <Chip
            key={tag}
            label={tag}
            icon={Hash}
            onRemove={() =>
              updateEntry({tags: tags.filter(otherTag => otherTag !== tag)})
            }
          />
        ))}
      </ChipGroup>
      {suggestions.length > 0 && (
        <ChipGroup title="Suggestions">
          {suggestions.map(tag => (
            <Chip
              key={tag}
              label={tag}
              icon={Plus}
              onPress={() => addTag(tag)}
            />
          ))}
        </ChipGroup>
      )}
    </DetailSheet>
  );
}

const styles = StyleSheet.create({field: {marginHorizontal: MARGIN}});
