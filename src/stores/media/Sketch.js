import {types} from 'mobx-state-tree';
import {isStrokeErased} from '../../rules/sketch/eraser';
import {DEFAULT_PEN} from '../../rules/sketch/pens';
import {createStroke} from '../../rules/sketch/strokes';

/**
 * The strokes, tools and history that a drawing and a map have in common.
 * A derived model defines `kind`, `view`, `can_save`, `has_changes` and
 * `attachment_fields`.
 */
export const Sketch = types
  .model('Sketch', {source_attachment_id: types.maybeNull(types.string)})
  .volatile(() => {
    const strokes = [];
    return {
      strokes,
      history: [strokes],
      history_index: 0,
      tool: 'pen',
      pen: DEFAULT_PEN,
    };
  })
  .views(self => ({
    get can_undo() {
      return self.history_index > 0;
    },
    get can_redo() {
      return self.history_index < self.history.length - 1;
    },
  }))
  .actions(self => {
    function moveInHistory(stepCount) {
      self.history_index += stepCount;
      self.strokes = self.history[self.history_index];
    }

    return {
      loadStrokes(strokes) {
        self.strokes = strokes;
        self.history = [strokes];
      },

      setTool(tool) {
        self.tool = tool;
      },

      updatePen(changes) {
        self.pen = {...self.pen, ...changes};
        self.tool = 'pen';
      },

      addStroke(screenPoints) {
        const stroke = createStroke(self.view, screenPoints, self.pen);
        self.strokes = [...self.strokes, stroke];
        self.commitStrokes();
      },

      /** Removes whole strokes. Call commitStrokes when the gesture ends. */
      eraseStrokes(screenSegment) {
        const {strokes, view} = self;
        const keptStrokes = strokes.filter(
          stroke => !isStrokeErased(stroke, view, screenSegment),
        );
        if (keptStrokes.length < strokes.length) {
          self.strokes = keptStrokes;
        }
      },

      /** Makes the changes since the last commit one undo step. */
      commitStrokes() {
        const {history, history_index, strokes} = self;
        if (strokes !== history[history_index]) {
          self.history = [...history.slice(0, history_index + 1), strokes];
          self.history_index += 1;
        }
      },

      undo() {
        moveInHistory(self.can_undo ? -1 : 0);
      },

      redo() {
        moveInHistory(self.can_redo ? 1 : 0);
      },
    };
  });
