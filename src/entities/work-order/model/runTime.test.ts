import {buildWorkOrder} from '../../../../dev/testing/builders';
import {computeRunMinutes} from './runTime';

const NOW = new Date('2027-01-12T00:30:59-06:00');

test.each([
  ['has not started', null, null, 0],
  ['continues past midnight', '2027-01-11T22:00:00-06:00', null, 150],
  [
    'ended the next morning',
    '2027-01-11T22:00:00-06:00',
    '2027-01-12T06:00:00-06:00',
    480,
  ],
  [
    'spans the change to daylight time',
    '2027-03-13T22:00:00-06:00',
    '2027-03-14T06:00:00-05:00',
    420,
  ],
  [
    'started before the clock was set back',
    '2027-01-12T01:00:00-06:00',
    null,
    0,
  ],
])(
  'counts the minutes of a run that %s',
  (_name, startedAt, endedAt, expected) => {
    const workOrder = buildWorkOrder({
      run_started_at: startedAt,
      run_ended_at: endedAt,
    });

    expect(computeRunMinutes(workOrder, NOW)).toBe(expected);
  },
);
