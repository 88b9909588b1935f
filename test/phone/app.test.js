// The only tests that render React Native's own components. They share one file
// because each file loads the whole app again.
import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {screen, waitFor} from '@testing-library/react-native';
import {AppState, Linking, NativeModules} from 'react-native';
import {WebView} from 'react-native-webview';
import {VIEW_LABELS} from '../../src/rules/folders';
import {addWallDays, toWallDate} from '../../src/rules/wall_clock';
import {
  emitSystemEvent,
  launchApp,
  launchAppWithFolder,
} from './support/phone_app';
import {
  chooseMenuAction,
  enterText,
  expectLabel,
  expectText,
  pressButton,
  pressLabel,
  pressText,
} from './support/user_actions';

const TODO_NOTE = {
  type: 'todo',
  title: 'Send invoice',
  dueAt: toWallDate(Date.now()),
};

describe('capture', () => {
  test('a Quick Memo is stored', async () => {
    await launchApp();
    await pressButton('Quick Memo');
    await enterText('Memo text', 'Buy stamps');
    await pressButton('Done');

    await pressButton('Quick Memos, 1 note');
    await expectText('Buy stamps');
  });

  test('the link that launched the app fills Quick Memo', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(
      'tuckleaf://memo?text=Buy%20tea',
    );
    await launchApp();
    await pressButton('Done');

    await pressButton('Quick Memos, 1 note');
    await expectText('Buy tea');
  });

  test('a typed time schedules a notification', async () => {
    await launchApp();
    await emitSystemEvent(Linking, 'url', {url: 'tuckleaf://todo'});
    await enterText('Memo text', 'Call Ada tomorrow 3pm');
    await pressButton('Done');

    await waitFor(() =>
      expect(
        NativeModules.NotifeeApiModule.createTriggerNotification,
      ).toHaveBeenCalledWith(
        expect.objectContaining({title: 'Call Ada'}),
        expect.objectContaining({timestamp: expect.any(Number)}),
      ),
    );
  });
});

describe('folders', () => {
  test('the form creates a folder', async () => {
    await launchApp();
    await pressButton('New folder');
    await enterText('Name', 'Garden');
    await pressButton('Save');
    await expectLabel('Garden, 0 notes');
  });

  test.each(Object.keys(VIEW_LABELS))(
    'the %s view shows a note',
    async view => {
      await launchAppWithFolder([TODO_NOTE], {view, themeId: 'sunset'});
      await pressButton(/^Work, /);
      await expectText(TODO_NOTE.title);
    },
  );

  test('a passcode unlocks a folder until the app is in the background', async () => {
    const {store, folderId} = await launchAppWithFolder([TODO_NOTE]);
    await store.locks.setPasscode(folderId, '1234');
    await pressButton(/^Work, /);
    for (const digit of '1234') {
      await pressButton(digit);
    }
    await expectText(TODO_NOTE.title);

    await emitSystemEvent(AppState, 'change', 'background');
    await emitSystemEvent(AppState, 'change', 'active');
    expect(
      screen.queryByText(TODO_NOTE.title, {includeHiddenElements: true}),
    ).toBeNull();
  });
});

test('the editor page is preloaded from a file, behind Home', async () => {
  await launchApp();
  const webView = await waitFor(() => screen.UNSAFE_getByType(WebView));
  const pageHtml = await readFile(
    fileURLToPath(webView.props.source.uri),
    'utf8',
  );
  expect(pageHtml).toContain('Content-Security-Policy');
});

describe('a note', () => {
  beforeEach(async () => {
    await launchAppWithFolder([
      {
        ...TODO_NOTE,
        themeId: 'journal',
        bodyHtml: '<p>Ring +44 20 7946 0958</p>',
      },
    ]);
    await pressButton(/^Work, /);
    await pressText(TODO_NOTE.title);
    await expectLabel('Undo');
  });

  test('a phone number in Read-only opens the dialer', async () => {
    await chooseMenuAction('More', 'Read-only');
    await pressText('+44 20 7946 0958');
    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460958'),
    );
  });

  test('Print starts a job with its title', async () => {
    await chooseMenuAction('More', 'Print');
    await waitFor(() =>
      expect(NativeModules.RNPrint.print).toHaveBeenCalledWith(
        expect.objectContaining({jobName: TODO_NOTE.title}),
      ),
    );
  });

  test('the due date sheet has the system picker', async () => {
    await pressButton(/^Due/);
    await expectLabel(/^Date/);
  });

  test.each(['Drawing', 'Map'])('the %s canvas opens', async kind => {
    await pressButton('Attach');
    await pressButton(kind);
    await expectLabel('Save');
  });
});

describe('tabs', () => {
  test('Calendar lists what is due today', async () => {
    // The second note is the one listed if midnight passes during the run.
    await launchAppWithFolder([
      TODO_NOTE,
      {...TODO_NOTE, dueAt: addWallDays(TODO_NOTE.dueAt, 1)},
    ]);
    await pressLabel('Calendar');
    await expectText(TODO_NOTE.title);
  });

  test('Search finds a note', async () => {
    await launchAppWithFolder([TODO_NOTE]);
    await pressLabel('Search');
    await enterText('Search notes', 'invo');
    await expectText(TODO_NOTE.title);
  });

  test('Settings exports an archive', async () => {
    await launchAppWithFolder([TODO_NOTE]);
    await pressLabel('Settings');
    await pressText('Backup and Restore');
    await pressText('Export archive');
    await expectText('Backup saved');
  });

  test.each([
    'Appearance',
    'Backup and Restore',
    'Cloud Sync',
    'Transfer',
    'Trash',
    'Edition',
    'Credits',
  ])('Settings opens %s', async name => {
    await launchApp();
    await pressLabel('Settings');
    await pressText(name);
    expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
  });
});
