import Library from 'lucide-react-native/icons/library';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {EarlierLibraryCard} from '../../components/backup/earlier_library_card';
import {Text} from '../../components/controls/text';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStores} from '../../components/hooks/use_stores';
import {EmptyState} from '../../components/layout/empty_state';
import {Screen} from '../../components/layout/screen';
import {ScrollColumn} from '../../components/layout/scroll_column';

const EXPLANATION =
  'When a backup replaces your notes, they wait here with their passcodes until you delete them.';

export const EarlierLibrariesScreen = observer(
  function EarlierLibrariesScreen() {
    const {backup, toasts} = useStores();
    const {earlier_libraries: libraries} = backup;

    useEffect(() => {
      toasts.reportFailure(libraries.reload());
    }, [libraries, toasts]);

    return (
      <Screen header={<ScreenHeader title="Earlier libraries" />}>
        <ScrollColumn>
          {libraries.rows?.length === 0 ? (
            <EmptyState
              icon={Library}
              title="No earlier libraries"
              message={EXPLANATION}
            />
          ) : (
            <Text tone="muted">{EXPLANATION}</Text>
          )}
          {libraries.rows?.map(library => (
            <EarlierLibraryCard key={library.id} library={library} />
          ))}
        </ScrollColumn>
      </Screen>
    );
  },
);
