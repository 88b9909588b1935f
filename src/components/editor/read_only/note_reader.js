import {
  RenderHTMLConfigProvider,
  TRenderEngineProvider,
} from '@native-html/render';
import mapValues from 'lodash/mapValues';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getNoteMetrics} from '../../../editor/note_metrics';
import {splitIntoRows} from '../../../rules/html/reading_rows';
import {CENTERED_COLUMN, MARGIN} from '../../../theme/tokens';
import {ScrollingPattern} from '../../style/scrolling_pattern';
import {ReaderContext} from './reader_context';
import {ReaderRow} from './reader_row';
import {ReaderTitle} from './reader_title';
import {RENDERERS} from './renderers';

const INITIAL_ROW_COUNT = 30;

const renderRow = ({item}) => <ReaderRow html={item} />;

/** The engine copies fontSize to every text node, so it must know each size. */
function buildEngineProps({fontSize, codeFontSize, headingFontSizes}) {
  return {
    baseStyle: {fontSize, whiteSpace: 'pre'},
    tagsStyles: mapValues({...headingFontSizes, code: codeFontSize}, size => ({
      fontSize: size,
    })),
    enableUserAgentStyles: false,
  };
}

/** Draws `text` (`{title, bodyHtml}`) with native views, as the editor shows it. */
export function NoteReader({text, noteStyle, ...contextProps}) {
  const {background} = noteStyle;
  const {bottom} = useSafeAreaInsets();
  const [titleHeight, setTitleHeight] = useState(0);
  const rows = useMemo(() => splitIntoRows(text.bodyHtml), [text.bodyHtml]);
  const metrics = useMemo(() => getNoteMetrics(noteStyle), [noteStyle]);
  const engineProps = useMemo(() => buildEngineProps(metrics), [metrics]);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );

  return (
    <ReaderContext value={{noteStyle, metrics, ...contextProps}}>
      <ScrollingPattern
        background={background}
        lineHeight={metrics.lineHeight}
        lineOffset={text.title ? titleHeight : 0}
        scrollOffset={scrollOffset}
      />
      <TRenderEngineProvider {...engineProps}>
        <RenderHTMLConfigProvider renderers={RENDERERS}>
          <Animated.FlatList
            role="article"
            data={rows}
            renderItem={renderRow}
            initialNumToRender={INITIAL_ROW_COUNT}
            ListHeaderComponent={
              text.title ? (
                <ReaderTitle
                  title={text.title}
                  onHeightChange={setTitleHeight}
                />
              ) : null
            }
            // On Android, clipping stops text from being selectable.
            removeClippedSubviews={false}
            contentContainerStyle={[
              styles.content,
              {paddingBottom: bottom + 2 * MARGIN},
            ]}
            onScroll={handleScroll}
          />
        </RenderHTMLConfigProvider>
      </TRenderEngineProvider>
    </ReaderContext>
  );
}

const styles = StyleSheet.create({
  content: {...CENTERED_COLUMN, paddingHorizontal: MARGIN},
});
