import noop from 'lodash/noop';
import {StyleSheet, View} from 'react-native';
import ScalableImage from 'react-native-scalable-image';
import {getAttachmentLabel} from '../../rules/attachments';
import {useStores} from '../hooks/use_stores';

/** A picture scaled to `width`. It takes its space before it has loaded. */
export function AttachmentImage({attachment, width, style}) {
  const uri = useStores().library.getFileUrl(attachment.fileUri);
  const height = (width * attachment.height) / attachment.width;
  // On React 19, ScalableImage requires onSize and ignores a change of source.
  return (
    <View
      accessible
      role="img"
      aria-label={getAttachmentLabel(attachment)}
      style={[styles.frame, {width, height}, style]}>
      <ScalableImage key={uri} source={{uri}} width={width} onSize={noop} />
    </View>
  );
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});
