// Passes a press on a notification to the open page. It caches and schedules nothing.

async function deliver({ action, notification }) {
  notification.close();
  const [page] = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  if (!page) return self.clients.openWindow('/');
  page.postMessage({ type: action || 'open', ...notification.data });
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.waitUntil(deliver(event));
});
