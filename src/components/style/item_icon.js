import {observable, runInAction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {Text} from 'react-native';
import {GLYPH_LOADERS} from '../../theme/icons/glyph_loaders';
import {isGlyphId, resolveIcon} from '../../theme/icons/icon_ids';
import {Icon} from '../controls/icon';

// Not React.lazy: Suspense holds a fallback on screen for at least 300 ms.
const glyphsById = observable.map(undefined, {deep: false});

async function loadGlyph(glyphId) {
  const module = await GLYPH_LOADERS[glyphId]();
  runInAction(() => glyphsById.set(glyphId, module.default));
}

/** Draws the `icon` field of a folder or note. */
export const ItemIcon = observer(function ItemIcon({icon, size, color}) {
  const resolvedIcon = resolveIcon(icon);
  const isEmoji = !isGlyphId(resolvedIcon);
  const glyph = glyphsById.get(resolvedIcon);

  useEffect(() => {
    if (!isEmoji && !glyph) {
      loadGlyph(resolvedIcon);
    }
  }, [glyph, isEmoji, resolvedIcon]);

  if (isEmoji) {
    return (
      <Text
        aria-hidden
        allowFontScaling={false}
        style={{color, fontSize: size}}>
        {resolvedIcon}
      </Text>
    );
  }
  return glyph && <Icon icon={glyph} size={size} color={color} />;
});
