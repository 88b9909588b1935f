import './notification_banner.css';

/** Shows a notification above the app, as a phone does. Returns its element. */
export function showBanner(title, onTap) {
  const banner = document.createElement('div');
  banner.className = 'notification-banner';
  banner.append(
    Object.assign(document.createElement('button'), {
      ariaLabel: `Notification: ${title}`,
      textContent: title,
      onclick: onTap,
    }),
    Object.assign(document.createElement('button'), {
      ariaLabel: 'Dismiss notification',
      textContent: '×',
      onclick: () => banner.remove(),
    }),
  );
  document.body.append(banner);
  return banner;
}
