import {useFocusEffect} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react';
import {useCallback, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SearchHit} from '../../components/cells/search_hit';
import {SearchField} from '../../components/controls/search_field';
import {TabHeader} from '../../components/header/tab_header';
import {useLiveQuery} from '../../components/hooks/use_live_query';
import {useStores} from '../../components/hooks/use_stores';
import {useWindowLayout} from '../../components/hooks/use_window_layout';
import {EmptyState} from '../../components/layout/empty_state';
import {PagedList} from '../../components/layout/paged_list';
import {Screen} from '../../components/layout/screen';
import {LockedFoldersNotice} from '../../components/locks/locked_folders_notice';
import {useNoteMenu} from '../../components/notes/use_note_menu';
import {TagFilter} from '../../components/search/tag_filter';
import {CENTERED_COLUMN, GAP, MARGIN} from '../../theme/tokens';

const INITIAL_STATE = (
  <EmptyState
    icon={Search}
    title="Find anything"
    message="Search titles, text, list items and tags. The start of a word is enough."
  />
);
const NO_MATCHES_STATE = (
  <EmptyState
    icon={SearchX}
    title="No notes found"
    message="Check the spelling, or try fewer words."
  />
);

export const SearchScreen = observer(function SearchScreen() {
  const {folders, search} = useStores();
  const {top} = useSafeAreaInsets();
  const {isLandscape, isShort} = useWindowLayout();
  const openNoteMenu = useNoteMenu();
  const inputRef = useRef(null);
  const listRef = useRef(null);
  const lastIndex = search.rows.length - 1;
  useLiveQuery(search);
  useLiveQuery(search.tag_list);
  useEffect(
    () => listRef.current.scrollToTop(),
    [search.text, search.chosen_tags],
  );
  useFocusEffect(
    useCallback(() => {
      if (!search.has_searched) {
        inputRef.current.focus();
      }
    }, [search]),
  );

  // In landscape, the title and the keyboard would leave no room for results.
  const header =
    isLandscape && isShort ? (
      <View style={{height: top + GAP}} />
    ) : (
      <TabHeader title="Search" />
    );

  return (
    <Screen header={header}>
      <View style={CENTERED_COLUMN}>
        <SearchField
          ref={inputRef}
          label="Search notes"
          value={search.text}
          onChangeText={search.setText}
          style={styles.field}
        />
        <TagFilter />
      </View>
      <PagedList
        ref={listRef}
        query={search}
        renderItem={({item, index}) => (
          <SearchHit
            note={item}
            isFirst={index === 0}
            isLast={index === lastIndex}
            onOpenMenu={openNoteMenu}
          />
        )}
        emptyState={search.has_searched ? NO_MATCHES_STATE : INITIAL_STATE}
        ListFooterComponent={
          search.has_searched ? (
            <LockedFoldersNotice
              folders={folders.locked}
              outcome="not searched"
            />
          ) : null
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({field: {marginHorizontal: MARGIN}});
