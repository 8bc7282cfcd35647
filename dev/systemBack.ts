import { navigationRef } from '../src/navigation/RootNavigator';

/** Makes Escape the phone's back action. react-native-web already closes an open modal with it. */
export function bindSystemBackKey(): void {
  function handleKeyUp(event: KeyboardEvent) {
    if (event.key !== 'Escape' || document.querySelector('[aria-modal]')) return;
    // Otherwise the same event could close a dialog that `goBack` opens.
    event.stopPropagation();
    if (navigationRef.isReady() && navigationRef.canGoBack()) navigationRef.goBack();
  }
  document.addEventListener('keyup', handleKeyUp, { capture: true });
}
