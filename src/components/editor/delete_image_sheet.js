import Trash from 'lucide-react-native/icons/trash';
import {Image, StyleSheet} from 'react-native';
import {getAttachmentLabel} from '../../rules/attachments';
import {ListRow} from '../cells/list_row';
import {Icon} from '../controls/icon';
import {useStores} from '../hooks/use_stores';
import {Card} from '../layout/card';
import {Sheet} from '../sheets/sheet';
import {useCloseSheet} from '../sheets/sheet_context';

/** Resolves to the id of the chosen attachment. */
export function DeleteImageSheet({attachments}) {
  const {library} = useStores();
  const closeSheet = useCloseSheet();
  return (
    <Sheet title="Delete which image?">
      {attachments.map((attachment, index) => (
        <ListRow
          key={attachment.id}
          label={getAttachmentLabel(attachment)}
          description={`${index + 1} of ${attachments.length}`}
          leading={
            <Card style={styles.frame}>
              <Image
                source={{uri: library.getFileUrl(attachment.thumbnailUri)}}
                style={styles.thumbnail}
              />
            </Card>
          }
          trailing={<Icon icon={Trash} size={20} tone="danger" />}
          onPress={() => closeSheet(attachment.id)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: {marginVertical: 6, borderRadius: 10},
  thumbnail: {width: 72, height: 72},
});
