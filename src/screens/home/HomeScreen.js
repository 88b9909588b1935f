import {FlashList} from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {IconButton} from '../../components/controls/icon_button';
import {FolderFormSheet} from '../../components/folders/folder_form_sheet';
import {TabHeader} from '../../components/header/tab_header';
import {FolderTile} from '../../components/home/folder_tile';
import {HintCard} from '../../components/home/hint_card';
import {QuickMemoButton} from '../../components/home/quick_memo_button';
import {TodayRow} from '../../components/home/today_row';
import {useStores} from '../../components/hooks/use_stores';
import {useWindowLayout} from '../../components/hooks/use_window_layout';
import {
  GRID_CONTENT_STYLE,
  LIST_DEFAULTS,
} from '../../components/layout/list_defaults';
import {Screen} from '../../components/layout/screen';
import {LockNowButton} from '../../components/locks/lock_now_button';
import {InboxButton} from '../../components/transfer/inbox_button';
import {formatWallDate} from '../../rules/date_labels';

// The bottom padding lets the last row scroll clear of the Quick Memo button.
const CONTENT_STYLE = {...GRID_CONTENT_STYLE, paddingBottom: 88};

const renderFolder = ({item}) => <FolderTile folder={item} />;

export const HomeScreen = observer(function HomeScreen() {
  const {app, folders, sheets} = useStores();
  const {gridColumnCount} = useWindowLayout();
  const createFolder = () => sheets.open(FolderFormSheet);
  return (
    <Screen
      header={
        <TabHeader
          title="Tuckleaf"
          overline={formatWallDate(app.today, 'EEEE d MMMM')}>
          <LockNowButton />
          <InboxButton />
          <IconButton icon={Plus} label="New folder" onPress={createFolder} />
        </TabHeader>
      }>
      <FlashList
        {...LIST_DEFAULTS}
        data={folders.active}
        numColumns={gridColumnCount}
        renderItem={renderFolder}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={<TodayRow />}
        ListEmptyComponent={<HintCard onCreateFolder={createFolder} />}
      />
      <QuickMemoButton />
    </Screen>
  );
});
