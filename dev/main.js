import iconUrl from '../assets/icon.svg';
import {registerFonts} from './fonts';

document.querySelector('link[rel=icon]').href = iconUrl;
registerFonts();

// The panel must not import the app, which locks the database to its tab.
if (new URLSearchParams(location.search).has('dev')) {
  import('./panel');
} else {
  import('./preview');
}
