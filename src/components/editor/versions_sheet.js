import FileClock from 'lucide-react-native/icons/file-clock';
import {observer} from 'mobx-react';
import {formatWallClock} from '../../rules/date_labels';
import {ellipsizeText} from '../../rules/graphemes';
import {parseBody} from '../../rules/html/parse_body';
import {MAX_VERSIONS_PER_NOTE} from '../../rules/limits';
import {toWallDateTime} from '../../rules/wall_clock';
import {ListRow} from '../cells/list_row';
import {useStores} from '../hooks/use_stores';
import {EmptyState} from '../layout/empty_state';
import {Sheet} from '../sheets/sheet';
import {useCloseSheet} from '../sheets/sheet_context';
import {VersionPreview} from './version_preview';

const MAX_SUMMARY_LENGTH = 80;

function summarizeVersion({title, excerptHtml}) {
  const text = [title, ...parseBody(excerptHtml).plainText.split('\n')]
    .filter(line => line.trim())
    .join(' · ');
  return ellipsizeText(text, MAX_SUMMARY_LENGTH);
}

/** Resolves to the version that the user chose to restore. */
export const VersionsSheet = observer(function VersionsSheet({note, versions}) {
  const {app, editor, sheets, toasts} = useStores();
  const closeSheet = useCloseSheet();
  const formatDate = ({createdAt}) =>
    formatWallClock(toWallDateTime(createdAt), app.now);

  async function previewVersion(versionId) {
    const version = await editor.commands.getVersion(versionId);
    const shouldRestore =
      version &&
      (await sheets.open(VersionPreview, {
        note,
        version,
        title: formatDate(version),
      }));
    if (shouldRestore) {
      closeSheet(version);
    }
  }

  return (
    <Sheet title="Earlier versions">
      {versions.length === 0 && (
        <EmptyState
          icon={FileClock}
          title="None yet"
          message={`Each time you come back and edit this note, its earlier text is kept here, up to ${MAX_VERSIONS_PER_NOTE} versions.`}
        />
      )}
      {versions.map(version => (
        <ListRow
          key={version.id}
          label={formatDate(version)}
          description={summarizeVersion(version)}
          hasChevron
          onPress={() => toasts.reportFailure(previewVersion(version.id))}
        />
      ))}
    </Sheet>
  );
});
