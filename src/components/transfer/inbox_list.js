import {useIsFocused} from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {getUserMessage} from '../../rules/user_error';
import {GAP} from '../../theme/tokens';
import {AlertText} from '../controls/alert_text';
import {useStores} from '../hooks/use_stores';
import {EmptyState} from '../layout/empty_state';
import {ErrorState} from '../layout/error_state';
import {PagedList} from '../layout/paged_list';
import {InboxRow} from './inbox_row';

const renderTransfer = ({item}) => <InboxRow transfer={item} />;

export const InboxList = observer(function InboxList() {
  const {account, inbox} = useStores().online;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      inbox.reload();
    }
  }, [inbox, isFocused]);

  // An empty list shows the error by itself.
  const isStale = inbox.error !== null && inbox.rows.length > 0;
  return (
    <PagedList
      query={inbox}
      renderItem={renderTransfer}
      ListHeaderComponent={
        isStale ? <AlertText message={getUserMessage(inbox.error)} /> : null
      }
      ListHeaderComponentStyle={styles.header}
      {...(inbox.error && {
        ListEmptyComponent: (
          <ErrorState
            title="Can’t check your Inbox"
            error={inbox.error}
            onRetry={inbox.reload}
          />
        ),
      })}
      emptyState={
        <EmptyState
          icon={Inbox}
          title="Nothing waiting"
          message={`Notes that people send to your handle, ${account.handle}, appear here.`}
        />
      }
    />
  );
});

const styles = StyleSheet.create({header: {paddingBottom: GAP}});
