import {FlagSection} from './flag_section';
import {LinkSection} from './link_section';

const DEVICE_LINKS = {
  'First device': '/',
  'Second device': '/?device=second',
};

const SAMPLE_LINKS = {
  'Add 60 notes': '/?samples=60',
  'Add 1,000 notes': '/?samples=1000',
  'Add 10,000 notes': '/?samples=10000',
};

const SHORTCUT_LINKS = {
  'New memo': '/?link=tuckleaf://memo',
  'New to-do': '/?link=tuckleaf://todo',
};

const CLOUD_LINKS = {
  Google: '/stand-ins/google/',
  Evernote: '/stand-ins/evernote/',
};

export function DevPanel() {
  return (
    <main className="panel">
      <h1>Developer panel</h1>
      <LinkSection
        title="Devices"
        description="Each device has its own library, and runs in one tab at a time."
        links={DEVICE_LINKS}
      />
      <LinkSection
        title="Sample notes"
        description="Opens the first device and adds six folders of generated notes."
        links={SAMPLE_LINKS}
      />
      <LinkSection
        title="App icon menu"
        description="Launches the first device as the icon’s shortcuts do."
        links={SHORTCUT_LINKS}
      />
      <LinkSection
        title="Cloud stand-ins"
        description="The documents that Cloud Sync has uploaded."
        links={CLOUD_LINKS}
      />
      <FlagSection />
    </main>
  );
}
