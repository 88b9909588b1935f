import {fireEvent, screen} from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

export async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sends the event that the native menu sends for the action with `title`. */
export async function chooseMenuAction(menuLabel, title) {
  const menu = await screen.findByLabelText(menuLabel);
  const {id} = menu.props.actions.find(action => action.title === title);
  fireEvent(menu, 'pressAction', {nativeEvent: {event: id}});
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectLabel(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}
