import Leaf from 'lucide-react-native/icons/leaf';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {formatCount} from '../../utils/format_count';
import {useEditionLimit} from '../backup/use_edition_limit';
import {ListRow} from '../cells/list_row';
import {SwitchRow} from '../cells/switch_row';
import {useStores} from '../hooks/use_stores';
import {Section} from '../layout/section';
import {LockedFoldersNotice} from '../locks/locked_folders_notice';
import {usePasscodePrompts} from '../locks/use_passcode_prompts';
import {IconBadge} from '../style/icon_badge';

function formatFolderDetails({noteCount, hasPasscode}) {
  const count = formatCount(noteCount, 'note');
  return hasPasscode ? `${count} · Syncs only while unlocked` : count;
}

export const SyncFolders = observer(function SyncFolders() {
  const {edition, folders, online} = useStores();
  const {sync} = online;
  const {unlockFolder} = usePasscodePrompts();
  const explainLimit = useEditionLimit();
  const excludedCount = sync.overview.result?.excludedCount;

  async function setPicked(folderId, isPicked) {
    if (!isPicked || (await unlockFolder(folderId))) {
      await sync.setFolderPicked(folderId, isPicked);
    }
  }

  return (
    <View>
      <Section title="Folders to sync">
        {excludedCount > 0 && (
          <ListRow
            icon={Leaf}
            label={`Lite syncs the first ${edition.max_synced_notes} notes`}
            description={`${formatCount(excludedCount, 'note is', 'notes are')} left out`}
            hasChevron
            onPress={() => explainLimit('syncedNotes')}
          />
        )}
        {folders.active.length === 0 && (
          <ListRow
            label="No folders yet"
            description="Make one on Home, then pick it here"
          />
        )}
        {folders.active.map(folder => (
          <SwitchRow
            key={folder.id}
            label={folder.name}
            description={formatFolderDetails(folder)}
            leading={
              <IconBadge icon={folder.icon} color={folder.color} size={32} />
            }
            isOn={sync.picked_folders.includes(folder)}
            onChange={isOn => setPicked(folder.id, isOn)}
          />
        ))}
      </Section>
      <LockedFoldersNotice
        folders={sync.picked_folders.filter(folder => folder.is_locked)}
        outcome="left out"
      />
    </View>
  );
});
