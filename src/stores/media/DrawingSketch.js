import {parseStrokes, serializeStrokes} from '../../rules/sketch/strokes_json';
import {Sketch} from './Sketch';

/** A page that takes the size of the screen until it has been drawn on. */
export const DrawingSketch = Sketch.named('DrawingSketch')
  .volatile(() => ({kind: 'drawing', page_size: null, viewport: null}))
  .views(self => ({
    /** The whole page, scaled to fit the viewport; null before layout. */
    get view() {
      if (!self.viewport) {
        return null;
      }
      const {width, height} = self.page_size;
      const scale = Math.min(
        self.viewport.width / width,
        self.viewport.height / height,
      );
      return {
        x: width / 2,
        y: height / 2,
        scale,
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      };
    },
    get can_save() {
      return self.strokes.length > 0;
    },
    get has_changes() {
      return self.can_undo;
    },
    get attachment_fields() {
      return {strokesJson: serializeStrokes(self.strokes, self.page_size)};
    },
  }))
  .actions(self => ({
    loadAttachment({strokesJson}) {
      const {size, strokes} = parseStrokes(strokesJson);
      self.page_size = size;
      self.loadStrokes(strokes);
    },

    setViewport(viewport) {
      self.viewport = viewport;
      if (self.history.every(strokes => strokes.length === 0)) {
        self.page_size = viewport;
      }
    },
  }));
