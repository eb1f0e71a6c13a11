import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Pressable} from 'react-native';
import {PlatformProvider} from '@/shared/platform/PlatformContext';
import {createFakeClock} from '../../../dev/fakes/fakeClock';
import {DoubleTapGuard} from './DoubleTapGuard';

test.each([
  [150, 0],
  [300, 1],
])(
  'a tap %i ms after it appears counts %i times',
  async (delayMs, expectedCount) => {
    const clock = createFakeClock();
    const onPress = jest.fn();
    await render(
      <PlatformProvider value={{clock}}>
        <DoubleTapGuard>
          <Pressable role="button" onPress={onPress} />
        </DoubleTapGuard>
      </PlatformProvider>,
    );

    await act(() => clock.advanceTime(delayMs));
    await fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
