import { decreaseRadius, increaseRadius } from './radiusSteps';

test.each([
  [2, 1, 3],
  [10, 9, 15],
  [12, 10, 15],
  [15, 10, 20],
])('the steps adjacent to %d km are %d km and %d km', (radiusKm, smaller, larger) => {
  expect([decreaseRadius(radiusKm), increaseRadius(radiusKm)]).toEqual([smaller, larger]);
});
