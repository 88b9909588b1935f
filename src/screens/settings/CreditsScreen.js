import {ListRow} from '../../components/cells/list_row';
import {ScreenHeader} from '../../components/header/screen_header';
import {Screen} from '../../components/layout/screen';
import {ScrollColumn} from '../../components/layout/scroll_column';
import {Section} from '../../components/layout/section';
import {FONTS} from '../../theme/font_families';

const CREDITS = {
  Fonts: FONTS,
  Icons: [
    {
      name: 'Lucide',
      copyright: '© Lucide Icons and Contributors',
      license: 'ISC Licence',
    },
    {name: 'Feather', copyright: '© Cole Bemis', license: 'MIT Licence'},
  ],
  'Map data': [
    {
      name: 'Natural Earth',
      copyright: 'Coasts, borders and water',
      license: 'Public domain',
    },
    {
      name: 'GeoNames',
      copyright: 'Town names, from geonames.org',
      license: 'CC BY 4.0',
    },
  ],
};

export function CreditsScreen() {
  return (
    <Screen header={<ScreenHeader title="Credits" />}>
      {/* No row is focusable, so a keyboard scrolls the column itself. */}
      <ScrollColumn tabIndex={0}>
        {Object.entries(CREDITS).map(([title, entries]) => (
          <Section key={title} title={title}>
            {entries.map(({name, copyright, license}) => (
              <ListRow
                key={name}
                label={name}
                description={`${copyright}\n${license}`}
              />
            ))}
          </Section>
        ))}
      </ScrollColumn>
    </Screen>
  );
}
