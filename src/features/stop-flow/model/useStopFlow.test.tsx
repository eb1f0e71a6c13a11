import {NavigationContainer} from '@react-navigation/native';
import {act, renderHook} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {undoScan} from '@/entities/piece/model/pieceActions';
import {WorkProvider} from '@/entities/work/model/WorkContext';
import {
  buildDocument,
  buildPiece,
  buildStop,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {startStubbedPhone} from '../../../../dev/testing/startStubbedPhone';
import {useStopFlow} from './useStopFlow';

afterEach(() => jest.restoreAllMocks());

/** Renders the flow of a stop that is ready to complete, on Android. */
async function renderFlow() {
  const backListeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
  const stop = buildStop({status: 'arrived', arrived_at: TEST_TIME});
  const phone = await startStubbedPhone({
    stops: [stop],
    pieces: [buildPiece({scanned_at: TEST_TIME})],
    paperwork_docs: [buildDocument()],
  });
  const {work} = phone.getCore();
  const {result} = await renderHook(() => useStopFlow(stop), {
    wrapper: ({children}) => (
      <WorkProvider value={work}>
        <NavigationContainer>{children}</NavigationContainer>
      </WorkProvider>
    ),
  });
  await act(() => result.current.openStep('confirm'));
  /** Resolves whether a listener kept the screen open. */
  const pressBack = () =>
    act(async () => [...backListeners].some(listener => listener()));
  return {result, work, pressBack};
}

test('Android back goes through the earlier steps, and then leaves the screen', async () => {
  const {result, pressBack} = await renderFlow();
  const steps = [];

  while (await pressBack()) {
    steps.push(result.current.step);
  }

  expect(steps).toEqual(['outcome', 'paperwork', 'scan', 'arrive']);
});

test('Confirm is withdrawn when Completed is no longer allowed', async () => {
  const {result, work} = await renderFlow();

  await act(() => work.commit(undoScan('piece')));

  expect(result.current).toMatchObject({
    step: 'outcome',
    reachedStep: 'outcome',
    outcome: null,
  });
});
