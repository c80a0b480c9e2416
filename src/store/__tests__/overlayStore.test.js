import { createOverlayStore } from '../overlayStore';

test.each([
  { action: 'openSheet', overlay: () => null },
  { action: 'showDialog', overlay: { title: 'End this call?' } },
])('$action removes the message', ({ action, overlay }) => {
  const store = createOverlayStore();
  store.getState().showMessage('Scene flight is now active');

  store.getState()[action](overlay);

  expect(store.getState().message).toBeNull();
});
