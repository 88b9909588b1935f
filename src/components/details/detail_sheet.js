import {StyleSheet} from 'react-native';
import {Button} from '../controls/button';
import {Sheet} from '../sheets/sheet';
import {useCloseSheet} from '../sheets/sheet_context';

/** A sheet whose changes apply at once, so that dismissing it loses nothing. */
export function DetailSheet({onRemove, onDone, ...props}) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet
      leading={
        onRemove && (
          <Button
            label="Remove"
            variant="text"
            tone="danger"
            onPress={onRemove}
          />
        )
      }
      trailing={
        <Button
          label="Done"
          variant="text"
          onPress={() => (onDone ?? closeSheet)()}
        />
      }
      contentStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({content: {gap: 4}});
