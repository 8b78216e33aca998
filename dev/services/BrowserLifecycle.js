export default class BrowserLifecycle {
  subscribe(listener) {
    const notifyListener = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', notifyListener);
    return () =>
      document.removeEventListener('visibilitychange', notifyListener);
  }
}
