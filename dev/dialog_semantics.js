// react-native-web wraps each Modal in an ARIA dialog, which a phone does not
// have and which ActionSheet has no prop to name. It also removes the role from
// a covered dialog, but not aria-modal, which is invalid without the role.
function updateDialog(dialog) {
  const isTopmost = dialog.role === 'dialog';
  const heading = dialog.querySelector('[role=heading]');
  dialog.ariaModal = isTopmost ? 'true' : null;
  if (heading) {
    dialog.ariaLabel = isTopmost ? heading.textContent : null;
  } else if (!dialog.ariaLabel) {
    // ActionSheet renders its content after its first layout.
    new MutationObserver((mutations, observer) => {
      observer.disconnect();
      updateDialog(dialog);
    }).observe(dialog, {childList: true, subtree: true});
  }
}

new MutationObserver(mutations => {
  for (const {target, oldValue} of mutations) {
    if (target.role === 'dialog' || oldValue === 'dialog') {
      updateDialog(target);
    }
  }
}).observe(document.body, {
  subtree: true,
  attributeFilter: ['role'],
  attributeOldValue: true,
});
