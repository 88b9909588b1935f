import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {
  BACKGROUND_GROUPS,
  BACKGROUNDS,
  FEATURED_BACKGROUND_IDS,
} from '../../../theme/backgrounds/catalog';
import {buildPhotoThemeId} from '../../../theme/backgrounds/photo';
import {MARGIN} from '../../../theme/tokens';
import {useEditionLimit} from '../../backup/use_edition_limit';
import {Chip} from '../../controls/chip';
import {useStores} from '../../hooks/use_stores';
import {useWindowLayout} from '../../hooks/use_window_layout';
import {BackgroundTile} from './background_tile';
import {ChoiceGrid} from './choice_grid';
import {getColumnCount} from './choice_row';
import {PhotoButton} from './photo_button';

const MIN_TILE_WIDTH = 62;
const PHOTO_BUTTON_ID = 'photo-button';
const ALL_GROUP = {name: 'All', backgrounds: BACKGROUNDS};

function listChoiceIds(group, photoChoiceIds) {
  const ids = group.backgrounds.map(({id}) => id);
  return group === ALL_GROUP
    ? union(FEATURED_BACKGROUND_IDS, photoChoiceIds, ids)
    : ids;
}

export const BackgroundPanel = observer(function BackgroundPanel({
  itemStyle,
  checkedId,
  width,
  canUsePhoto,
  onChoose,
}) {
  const {edition, media} = useStores();
  const {isShort} = useWindowLayout();
  const explainLimit = useEditionLimit();
  const [group, setGroup] = useState(ALL_GROUP);
  // Both stay selectable, so that trying another background loses neither a photo
  // nor one that a restore brought into Lite.
  const [initialId] = useState(checkedId);
  const [photoId, setPhotoId] = useState(
    itemStyle.background.photoUri && itemStyle.themeId,
  );

  const isAvailable = id =>
    id === initialId || edition.isBackgroundAvailable(id);
  const photoChoiceIds = canUsePhoto ? [photoId, PHOTO_BUTTON_ID] : [];
  const choices = sortBy(
    listChoiceIds(group, photoChoiceIds.filter(Boolean)),
    id => !isAvailable(id),
  ).map(id => ({id}));

  async function pickPhoto() {
    const fileUri = await media.pickBackgroundPhoto();
    if (fileUri) {
      const themeId = buildPhotoThemeId(fileUri);
      setPhotoId(themeId);
      onChoose(themeId);
    }
  }

  const handlePress = useLatestCallback(id => {
    if (!isAvailable(id)) {
      explainLimit('backgrounds');
    } else if (id === PHOTO_BUTTON_ID) {
      pickPhoto();
    } else {
      onChoose(id);
    }
  });

  function renderChoice({id}) {
    if (id === PHOTO_BUTTON_ID) {
      return (
        <PhotoButton
          hasPhoto={Boolean(photoId)}
          onPress={() => handlePress(id)}
        />
      );
    }
    return (
      <BackgroundTile
        themeId={id}
        color={itemStyle.color}
        font={itemStyle.font}
        isAvailable={isAvailable(id)}
        isChecked={id === checkedId}
        onChoose={handlePress}
      />
    );
  }

  return (
    <>
      {(!isShort || group !== ALL_GROUP) && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.filters}
          contentContainerStyle={styles.filterRow}>
          {[ALL_GROUP, ...BACKGROUND_GROUPS].map(option => (
            <Chip
              key={option.name}
              label={option.name}
              isSelected={option === group}
              onPress={() => setGroup(option)}
            />
          ))}
        </ScrollView>
      )}
      <ChoiceGrid
        key={group.name}
        sections={[{choices}]}
        columnCount={getColumnCount(width, MIN_TILE_WIDTH)}
        checkedId={checkedId}
        renderChoice={renderChoice}
      />
    </>
  );
});

const styles = StyleSheet.create({
  filters: {flexGrow: 0, flexShrink: 0},
  filterRow: {gap: 6, paddingHorizontal: MARGIN},
});
