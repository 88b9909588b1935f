import {observer} from 'mobx-react';
import {ListRow} from '../../components/cells/list_row';
import {AppLogo} from '../../components/controls/app_logo';
import {Button} from '../../components/controls/button';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStores} from '../../components/hooks/use_stores';
import {EmptyState} from '../../components/layout/empty_state';
import {Screen} from '../../components/layout/screen';
import {ScrollColumn} from '../../components/layout/scroll_column';
import {Section} from '../../components/layout/section';
import {EDITION_LIMITS} from '../../rules/edition_limits';

export const EditionScreen = observer(function EditionScreen() {
  const {edition, toasts} = useStores();
  return (
    <Screen header={<ScreenHeader title="Edition" />}>
      <ScrollColumn>
        <EmptyState
          illustration={<AppLogo />}
          title={`Tuckleaf ${edition.label}`}
          message={
            edition.is_full
              ? 'You have everything. Thank you for buying it.'
              : 'Keep as many notes and folders as you like. Full lifts these three limits.'
          }
        />
        <Section footer="Lite and Full are separate apps. To take your notes across, export an archive in one and import it in the other.">
          {Object.values(EDITION_LIMITS).map(limit => (
            <ListRow
              key={limit.label}
              label={limit.label}
              value={limit[edition.name]}
            />
          ))}
        </Section>
        {!edition.is_full && (
          <>
            <Button
              label="Get Full"
              onPress={() => toasts.reportFailure(edition.purchaseFull())}
            />
            <Button
              label="Restore purchase"
              variant="secondary"
              onPress={() => toasts.reportFailure(edition.restorePurchase())}
            />
          </>
        )}
      </ScrollColumn>
    </Screen>
  );
});
