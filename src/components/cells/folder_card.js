import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {formatCount} from '../../utils/format_count';
import {Badge} from '../controls/badge';
import {Text} from '../controls/text';
import {Card} from '../layout/card';
import {IconBadge} from '../style/icon_badge';

export const FolderCard = observer(function FolderCard({folder}) {
  return (
    <Card style={styles.card}>
      <IconBadge icon={folder.icon} color={folder.color} size={42} />
      <Text variant="strong" numberOfLines={1}>
        {folder.name}
      </Text>
      <Text variant="caption" tone="muted">
        {formatCount(folder.noteCount, 'note')}
      </Text>
      {folder.dueCount > 0 && (
        <Badge count={folder.dueCount} style={styles.badge} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {alignItems: 'flex-start', padding: 14},
  badge: {position: 'absolute', top: 14, right: 14},
});
