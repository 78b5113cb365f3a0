const BANNER_DURATION_MS = 6000;

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** Stands in for a system notification or sheet. */
export function showBanner({title, body}, onPress) {
  const banner = createElement('button', {className: 'banner'});
  banner.append(
    createElement('strong', {textContent: title}),
    createElement('span', {textContent: body}),
  );
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function createBannerPresenter() {
  const handlers = new Set();
  return {
    display: message =>
      showBanner(message, () =>
        handlers.forEach(handler => handler({...message, isOpened: true})),
      ),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
