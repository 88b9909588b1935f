import {createElement} from '../dom';
import './notification_banner.css';

/** Shows a notification above the app, as a phone does. Returns its element. */
export function showBanner(title, onTap) {
  const banner = document.createElement('div');
  banner.className = 'notification-banner';
  banner.append(
    createElement('button', {
      ariaLabel: `Notification: ${title}`,
      textContent: title,
      onclick: onTap,
    }),
    createElement('button', {
      ariaLabel: 'Dismiss notification',
      textContent: '×',
      onclick: () => banner.remove(),
    }),
  );
  document.body.append(banner);
  return banner;
}
