import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import {formatSkippedFolders} from '../../rules/backup_labels';
import {formatSize} from '../../utils/format_size';
import {ListRow} from '../cells/list_row';
import {Section} from '../layout/section';

/** Lists the zips of an exported archive, and the folders that it lacks. */
export function ArchiveParts({archive, downloadedNames = []}) {
  const {parts, isEncrypted, skippedFolderNames} = archive;
  return (
    <Section
      footer={
        skippedFolderNames.length > 0 &&
        formatSkippedFolders(skippedFolderNames)
      }>
      {parts.map(({name, size}) => {
        const isDownloaded = downloadedNames.includes(name);
        const details = [
          formatSize(size),
          isEncrypted && 'With a password',
          isDownloaded && 'Downloaded',
        ];
        return (
          <ListRow
            key={name}
            label={name}
            description={details.filter(Boolean).join(' · ')}
            icon={isDownloaded ? CircleCheck : FileArchive}
          />
        );
      })}
    </Section>
  );
}
