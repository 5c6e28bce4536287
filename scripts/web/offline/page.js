// Browsers offer service workers only on HTTPS and on this computer's own address.
const { serviceWorker } = navigator;

// An update that was downloaded earlier is taken at launch, never in the middle of a visit.
void serviceWorker?.getRegistration().then((registration) => {
  if (!registration?.waiting) return;
  serviceWorker.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage('launching');
});

// Storing the app waits for the page, so that it does not slow the first launch.
window.addEventListener('load', () => {
  serviceWorker?.register('/service-worker.js').catch(console.warn);
});
