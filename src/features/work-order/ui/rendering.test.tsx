import {NavigationContainer} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {arriveAtStop} from '@/entities/stop/model/arrival';
import {WorkProvider} from '@/entities/work/model/WorkContext';
import {PlatformProvider} from '@/shared/platform/PlatformContext';
import {createFakeDevice} from '../../../../dev/fakes/fakeDevice';
import {
  buildStop,
  buildWorkOrder,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {startStubbedPhone} from '../../../../dev/testing/startStubbedPhone';
import {RunStats} from './RunStats';
import {StopRow} from './StopRow';

/** Renders the timer and two rows, and records the id of each one that renders again. */
async function renderProfiledViews() {
  const workOrder = buildWorkOrder({
    status: 'in_progress',
    run_started_at: TEST_TIME,
  });
  const stops = [
    buildStop({id: 'first', seq: 1}),
    buildStop({id: 'second', seq: 2}),
  ];
  const phone = await startStubbedPhone({work_orders: [workOrder], stops});
  const renderedIds = [];
  const recordRender = id => renderedIds.push(id);

  await render(
    <PlatformProvider value={{...phone.platform, device: createFakeDevice()}}>
      <WorkProvider value={phone.getCore().work}>
        <NavigationContainer>
          <Profiler id="timer" onRender={recordRender}>
            <RunStats workOrder={workOrder} />
          </Profiler>
          {stops.map(({id}) => (
            <Profiler key={id} id={id} onRender={recordRender}>
              <StopRow stopId={id} isNext={false} />
            </Profiler>
          ))}
        </NavigationContainer>
      </WorkProvider>
    </PlatformProvider>,
  );
  renderedIds.length = 0;
  return {phone, renderedIds};
}

test('re-renders only the timer, once, in a minute of a run', async () => {
  const {phone, renderedIds} = await renderProfiledViews();

  for (let second = 0; second < 60; second++) {
    await act(() => phone.advanceSeconds(1));
  }

  expect(screen.getByText('0:01')).toBeTruthy();
  expect(renderedIds).toEqual(['timer']);
});

test("re-renders only a changed stop's row", async () => {
  const {phone, renderedIds} = await renderProfiledViews();

  await act(() => phone.getCore().work.commit(arriveAtStop('second')));

  expect(renderedIds).toEqual(['second']);
});
