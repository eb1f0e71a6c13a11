import {
  buildStop,
  buildWorkState,
  runAction,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {arriveAtStop, findWarningDistanceMeters} from './arrival';

const METERS_PER_LATITUDE_DEGREE = 111_195;

describe('arriveAtStop', () => {
  test.each([
    [
      {lat: 41.9, lng: -87.6},
      {arrival_lat: 41.9, arrival_lng: -87.6},
    ],
    [null, {arrival_lat: null, arrival_lng: null}],
  ])('records the time and the position %j', (position, coordinates) => {
    const {result} = runAction(buildWorkState(), arriveAtStop('stop'), {
      position,
    });
    expect(result.operations).toMatchObject([
      {payload: {arrived_at: TEST_TIME, ...coordinates}},
    ]);
  });

  test('a held stop gets its arrival time and stays held', () => {
    const {state} = runAction(
      buildWorkState({stops: [buildStop({status: 'held'})]}),
      arriveAtStop('stop'),
    );
    expect(state.stops.get('stop')).toMatchObject({
      status: 'held',
      arrived_at: TEST_TIME,
    });
  });

  test('a second tap writes nothing', () => {
    const {state} = runAction(buildWorkState(), arriveAtStop('stop'));
    expect(runAction(state, arriveAtStop('stop')).result.operations).toEqual(
      [],
    );
  });
});

describe('findWarningDistanceMeters', () => {
  const buildFix = (distanceMeters, accuracyMeters) => ({
    lat: 40 + distanceMeters / METERS_PER_LATITUDE_DEGREE,
    lng: -80,
    accuracyMeters,
    timestampMs: 0,
  });

  test.each([
    [499, 0, null],
    [501, 0, 501],
    [900, 450, null],
    [900, 350, 900],
  ])(
    'at %i m with an accuracy of %i m returns %p',
    (distance, accuracy, expected) => {
      const result = findWarningDistanceMeters(
        buildStop({lat: 40, lng: -80}),
        buildFix(distance, accuracy),
      );
      expect(result && Math.round(result)).toBe(expected);
    },
  );

  test('a stop without coordinates never warns', () => {
    expect(
      findWarningDistanceMeters(buildStop(), buildFix(9000, 0)),
    ).toBeNull();
  });
});
