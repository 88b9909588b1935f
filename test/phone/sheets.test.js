import './support/navigator';
import {act, render, screen} from '@testing-library/react-native';
import {Modal, Platform, Text, TextInput} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {KeyboardController} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {StoreContext} from '../../src/components/hooks/use_stores';
import {Overlay} from '../../src/components/sheets/overlay';
import {Sheet} from '../../src/components/sheets/sheet';
import {SheetStack} from '../../src/components/sheets/sheet_stack';
import {SheetStore} from '../../src/stores/SheetStore';
import {ToastStore} from '../../src/stores/ToastStore';

const countModals = () => screen.UNSAFE_queryAllByType(Modal).length;
const runTimers = () => act(async () => jest.runOnlyPendingTimers());

/** Opens a sheet for each of `components`, and returns the SheetStore. */
async function openSheets(components) {
  const sheets = SheetStore.create();
  render(
    <StoreContext value={{sheets, toasts: ToastStore.create(), settings: {}}}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SheetStack />
      </SafeAreaProvider>
    </StoreContext>,
  );
  for (const Component of components) {
    act(() => {
      sheets.open(Component, {children: <Text>Secret</Text>});
    });
    await runTimers();
  }
  expect(countModals()).toBe(components.length);
  return sheets;
}

beforeEach(() => jest.useFakeTimers());

test('iOS dismisses nested Modals one at a time, and Android together', async () => {
  const sheets = await openSheets([Sheet, Overlay]);
  act(() => sheets.removeAll());
  expect(countModals()).toBe(Platform.select({ios: 1, android: 0}));

  await runTimers();
  expect(countModals()).toBe(0);
});

test('removed sheets lose their content at once', async () => {
  const sheets = await openSheets([Sheet, Overlay, Sheet]);
  act(() => sheets.removeAll());

  expect(
    screen.queryByText('Secret', {includeHiddenElements: true}),
  ).toBeNull();
});

test('the pan gesture that would cancel scrolling in a sheet is disabled', async () => {
  await openSheets([Sheet]);
  const [sheetDetector] = screen.UNSAFE_getAllByType(GestureDetector);

  expect(sheetDetector.props.gesture.config.enabled).toBe(false);
});

test.each(Object.entries({Sheet, Overlay}))(
  'only Android refocuses the input of a shown %s',
  async (name, Component) => {
    KeyboardController.isVisible.mockReturnValue(false);
    // The preset's TextInput has no native focus.
    TextInput.State = {
      currentlyFocusedInput: () => ({}),
      blurTextInput: jest.fn(),
      focusTextInput: jest.fn(),
    };
    await openSheets([Component]);
    screen.UNSAFE_getByType(Modal).props.onShow();
    await runTimers();

    expect(TextInput.State.focusTextInput).toHaveBeenCalledTimes(
      Platform.select({ios: 0, android: 1}),
    );
  },
);
