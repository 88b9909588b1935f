import {useContentWidth} from '@native-html/render';
import {StyleSheet, View} from 'react-native';
import {getAttachmentLabel} from '../../../rules/attachments';
import {Touchable} from '../../controls/touchable';
import {AttachmentImage} from '../../media/attachment_image';
import {useReader} from './reader_context';

const MIN_VERTICAL_PADDING = 8;

export function PictureRenderer({tnode}) {
  const {attachments, metrics, onOpenPicture} = useReader();
  const contentWidth = useContentWidth();
  const attachment = attachments.find(
    ({id}) => id === tnode.attributes['data-attachment-id'],
  );
  if (!attachment) {
    return null;
  }
  const width = Math.min(attachment.width, contentWidth);
  const minHeight =
    (width * attachment.height) / attachment.width + MIN_VERTICAL_PADDING;
  const height = Math.ceil(minHeight / metrics.lineHeight) * metrics.lineHeight;
  const image = (
    <AttachmentImage
      attachment={attachment}
      width={width}
      style={styles.image}
    />
  );
  return (
    <View style={[styles.frame, {width, height}]}>
      {onOpenPicture ? (
        <Touchable
          label={getAttachmentLabel(attachment)}
          onPress={() => onOpenPicture(attachment.id)}>
          {image}
        </Touchable>
      ) : (
        image
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {justifyContent: 'center'},
  image: {borderRadius: 10},
});
