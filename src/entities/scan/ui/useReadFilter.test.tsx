import {renderHook} from '@testing-library/react-native';
import {PlatformProvider} from '@/shared/platform/PlatformContext';
import {createFakeClock} from '../../../../dev/fakes/fakeClock';
import {useReadFilter} from './useReadFilter';

test('a label that is still in view when the camera returns is not read again', async () => {
  const clock = createFakeClock();
  const {result, rerender} = await renderHook(useReadFilter, {
    initialProps: false,
    wrapper: ({children}) => (
      <PlatformProvider value={{clock}}>{children}</PlatformProvider>
    ),
  });
  result.current('SKU-1');

  await rerender(true);
  clock.advanceTime(10_000);
  await rerender(false);

  expect(result.current('SKU-1')).toBe(false);
});
