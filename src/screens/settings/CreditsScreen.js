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
      licence: 'ISC Licence',
    },
    {name: 'Feather', copyright: '© Cole Bemis', licence: 'MIT Licence'},
  ],
  'Map data': [
    {
      name: 'Natural Earth',
      copyright: 'Coasts, borders and water',
      licence: 'Public domain',
    },
    {
      name: 'GeoNames',
      copyright: 'Town names, from geonames.org',
      licence: 'CC BY 4.0',
    },
  ],
};

export function CreditsScreen() {
  return (
    <Screen header={<ScreenHeader title="Credits" />}>
      <ScrollColumn>
        {Object.entries(CREDITS).map(([title, works]) => (
          <Section key={title} title={title}>
            {works.map(({name, copyright, licence}) => (
              <ListRow
                key={name}
                label={name}
                description={`${copyright}\n${licence}`}
              />
            ))}
          </Section>
        ))}
      </ScrollColumn>
    </Screen>
  );
}
