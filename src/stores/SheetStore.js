import uniqueId from 'lodash/uniqueId';
import {BaseModel} from './models/BaseModel';

/** The stack of open sheets. It is a store so that a lock can empty it. */
export const SheetStore = BaseModel.named('SheetStore')
  .volatile(() => ({stack: []}))
  .actions(self => ({
    /** Resolves to the sheet's result, or to undefined if it was dismissed. */
    open(Component, props) {
      // The second tap of a double tap arrives before the sheet covers its button.
      const topSheet = self.stack.at(-1);
      if (
        topSheet?.Component === Component &&
        topSheet.props?.title === props?.title
      ) {
        return Promise.resolve();
      }
      return new Promise(resolve => {
        self.stack = [
          ...self.stack,
          {id: uniqueId(), Component, props, resolve},
        ];
      });
    },

    /** Removes `sheet` and dismisses the sheets above it. */
    remove(sheet, result) {
      const index = self.stack.indexOf(sheet);
      if (index === -1) {
        return;
      }
      self.stack.slice(index + 1).forEach(upperSheet => upperSheet.resolve());
      self.stack = self.stack.slice(0, index);
      sheet.resolve(result);
    },

    removeAll() {
      self.remove(self.stack[0]);
    },
  }));
