import {AppState} from 'react-native';

export default class AppLifecycle {
  /**
   * Calls `listener(isForeground)` on each change, and returns a function that unsubscribes. The
   * iOS app switcher counts as background, because the app can be killed from there.
   */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  }
}
