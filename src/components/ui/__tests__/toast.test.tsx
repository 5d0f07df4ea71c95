import { Keyboard } from 'react-native';
import Toast from 'react-native-root-toast';

import { showToast } from '@/components/ui/toast';

/** A positive position is an offset from the top, and a negative one from the bottom. */
function getToastPosition(isKeyboardVisible) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  const show = jest.spyOn(Toast, 'show').mockReturnValue(undefined);
  showToast('Your session couldn’t be saved.', 'error');
  return show.mock.lastCall[1].position;
}

test('a toast appears at the bottom while the keyboard is closed', () => {
  expect(getToastPosition(false)).toBeLessThan(0);
});

test('a toast appears at the top while the keyboard is open', () => {
  expect(getToastPosition(true)).toBeGreaterThan(0);
});
