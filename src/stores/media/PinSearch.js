import {listPins} from '../../db/pins';
import {getDisplayTitle} from '../../rules/note_preview';
import {foldText} from '../../rules/text_folding';
import {LiveQuery} from '../models/LiveQuery';

const MAX_MATCH_COUNT = 50;

export const PinSearch = LiveQuery.named('PinSearch')
  .views(self => ({
    get pins() {
      return (self.result ?? []).map(pin => {
        const noteTitle = getDisplayTitle(pin);
        const searchText = foldText(`${pin.label} ${noteTitle}`);
        return {...pin, noteTitle, searchText};
      });
    },
    /** Returns the pins whose label or note title has every word of `query`. */
    findPins(query) {
      const words = foldText(query).split(/\s+/);
      return self.pins
        .filter(({searchText}) =>
          words.every(word => searchText.includes(word)),
        )
        .slice(0, MAX_MATCH_COUNT);
    },
  }))
  .actions(self => ({
    fetchResult() {
      return listPins(self.db);
    },
  }));
