import {useIsFocused} from '@react-navigation/native';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {ArchiveParts} from '../../components/backup/archive_parts';
import {useArchiveExport} from '../../components/backup/use_archive_export';
import {Button} from '../../components/controls/button';
import {Text} from '../../components/controls/text';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStores} from '../../components/hooks/use_stores';
import {Card} from '../../components/layout/card';
import {EmptyState} from '../../components/layout/empty_state';
import {Screen} from '../../components/layout/screen';
import {ScrollColumn} from '../../components/layout/scroll_column';

export const WifiShareScreen = observer(function WifiShareScreen() {
  const {is_busy: isBusy, wifi_share: share} = useStores().backup;
  const isFocused = useIsFocused();
  const {shareArchive} = useArchiveExport();
  const shareOnOpen = useLatestCallback(shareArchive);

  useEffect(() => {
    share.setScreenOpen(isFocused);
    return () => share.setScreenOpen(false);
  }, [isFocused, share]);

  useEffect(() => {
    shareOnOpen();
  }, [shareOnOpen]);

  return (
    <Screen header={<ScreenHeader title="Wi-Fi share" />}>
      <ScrollColumn>
        {share.server ? (
          <>
            <EmptyState
              icon={Wifi}
              title="Ready to download"
              message="Type this address into a browser on the same Wi-Fi. It works until you leave this screen.">
              <Card style={styles.addressCard}>
                <Text
                  variant="strong"
                  tone="accent"
                  selectable
                  style={styles.address}>
                  {share.server.url}
                </Text>
              </Card>
            </EmptyState>
            <ArchiveParts
              archive={share.archive}
              downloadedNames={share.downloaded_names}
            />
          </>
        ) : (
          <EmptyState
            icon={WifiOff}
            title="Not sharing"
            message={
              share.is_attempt_limit_reached
                ? 'Sharing stopped because several wrong addresses were tried. Start again for a new one.'
                : 'Sharing runs only while this screen is open, and has a new address each time.'
            }>
            <Button
              label="Start sharing"
              isBusy={isBusy}
              onPress={shareArchive}
            />
          </EmptyState>
        )}
      </ScrollColumn>
    </Screen>
  );
});

const styles = StyleSheet.create({
  addressCard: {alignSelf: 'stretch', marginHorizontal: -20},
  address: {paddingHorizontal: 8, paddingVertical: 14, textAlign: 'center'},
});
