import {observer} from 'mobx-react';
import {FlatList, StyleSheet} from 'react-native';
import {MARGIN} from '../../theme/tokens';
import {Chip} from '../controls/chip';
import {useStores} from '../hooks/use_stores';

export const TagFilter = observer(function TagFilter() {
  const {search} = useStores();
  const {tags, selected_tags: selectedTags} = search;
  return (
    <FlatList
      horizontal
      data={tags}
      keyExtractor={tag => tag}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({item: tag}) => (
        <Chip
          label={`#${tag}`}
          isSelected={selectedTags.includes(tag)}
          onPress={() => search.toggleTag(tag)}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  content: {gap: 8, paddingHorizontal: MARGIN, paddingTop: 4},
});
