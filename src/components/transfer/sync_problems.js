import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {getDisplayTitle} from '../../rules/note_preview';
import {SYNC_TARGET_LABELS} from '../../rules/sync_targets';
import {formatCount} from '../../utils/format_count';
import {ListRow} from '../cells/list_row';
import {Icon} from '../controls/icon';
import {useStores} from '../hooks/use_stores';
import {Section} from '../layout/section';

export const SyncProblems = observer(function SyncProblems() {
  const {sync} = useStores().online;
  const problems = sync.overview.result?.problems ?? [];
  const unlistedCount = problems[0]?.totalCount - problems.length;
  const conflictMessage = `Also changed in ${SYNC_TARGET_LABELS[sync.target]}. That version is kept there as a “(conflict)” copy.`;
  return (
    problems.length > 0 && (
      <Section
        title="Notes to check"
        footer={
          unlistedCount > 0 && `And ${formatCount(unlistedCount, 'more note')}`
        }>
        {problems.map(note => (
          <ListRow
            key={note.id}
            label={getDisplayTitle(note)}
            description={note.failure ?? conflictMessage}
            leading={
              note.failure ? (
                <Icon icon={TriangleAlert} tone="danger" />
              ) : (
                <Icon icon={Copy} tone="accent" />
              )
            }
          />
        ))}
      </Section>
    )
  );
});
