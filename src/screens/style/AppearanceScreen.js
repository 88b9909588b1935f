import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../components/cells/list_row';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStores} from '../../components/hooks/use_stores';
import {Screen} from '../../components/layout/screen';
import {ScrollColumn} from '../../components/layout/scroll_column';
import {Section} from '../../components/layout/section';
import {AppearanceChoice} from '../../components/style/appearance_choice';
import {DefaultStyleSheet} from '../../components/style/default_style_sheet';
import {StyleSample} from '../../components/style/style_sample';
import {useItemStyle} from '../../components/style/use_item_style';
import {APPEARANCES} from '../../theme/appearances';
import {getFont} from '../../theme/fonts';
import {hasOwnStyle} from '../../theme/item_style';
import {MARGIN} from '../../theme/tokens';

export const AppearanceScreen = observer(function AppearanceScreen() {
  const {settings, sheets, toasts} = useStores();
  const itemStyle = useItemStyle();
  const {background, font, fontSize} = itemStyle;

  function resetDefaultStyle() {
    const {defaultStyle} = settings;
    toasts.showUndo('Default style reset', () =>
      settings.update({defaultStyle}),
    );
    settings.update({defaultStyle: {}});
  }

  return (
    <Screen header={<ScreenHeader title="Appearance" />}>
      <ScrollColumn>
        <Section title="Light or dark">
          <View
            role="radiogroup"
            aria-label="Light or dark"
            style={styles.appearances}>
            {APPEARANCES.map(appearance => (
              <AppearanceChoice
                key={appearance.id}
                appearance={appearance}
                isChecked={appearance.id === settings.appearance}
                onPress={() => settings.update({appearance: appearance.id})}
              />
            ))}
          </View>
        </Section>
        <Section
          title="Default style"
          footer="Folders and notes look like this until you give them a style of their own.">
          <StyleSample itemStyle={itemStyle} />
          <ListRow
            label="Background, font and size"
            description={`${background.name} · ${getFont(font).name} · ${fontSize}`}
            hasChevron
            onPress={() => sheets.open(DefaultStyleSheet)}
          />
          {hasOwnStyle(settings.defaultStyle) && (
            <ListRow label="Reset default style" onPress={resetDefaultStyle} />
          )}
        </Section>
      </ScrollColumn>
    </Screen>
  );
});

const styles = StyleSheet.create({
  appearances: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    gap: MARGIN,
    padding: MARGIN,
    paddingBottom: 12,
  },
});
