import { expect, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Anchored } from '@/ui/overlay/anchored';

test('a popover moves clear of the on-screen keyboard, and back', async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Anchored testID="popover" anchor={{ x: 100, y: 900 }} />
    </SafeAreaInsetsContext>,
  );
  const popover = () => screen.getByTestId('popover');
  fireEvent(popover(), 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 200 } } });
  expect(popover()).toHaveStyle({ top: 904 });
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 800 } }));
  expect(popover()).toHaveStyle({ top: 592 });
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(popover()).toHaveStyle({ top: 904 });
});
