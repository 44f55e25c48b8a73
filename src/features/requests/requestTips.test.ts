import { listTips, widenWindow } from './requestTips';

const REQUEST: Parameters<typeof listTips>[0] = {
  notifiedCount: 4,
  timeFrom: '10:30',
  timeTo: '13:30',
  photos: [{ id: 'photo', url: '/photo', thumbnailUrl: '/thumbnail' }],
  placePreference: 'either',
};

test.each<[Partial<typeof REQUEST>, string[]]>([
  [{}, ['anotherDay']],
  [{ timeTo: '13:25' }, ['widerWindow']],
  [{ photos: [] }, ['anotherDay', 'photo']],
  [{ placePreference: 'client' }, ['anotherDay', 'eitherPlace']],
  [{ notifiedCount: 0, photos: [] }, ['nearestTown']],
])('a request with %j gets the tips %j', (overrides, expectedTips) => {
  expect(listTips({ ...REQUEST, ...overrides })).toEqual(expectedTips);
});

test('widening keeps an end that lies outside the usual day', () => {
  expect(widenWindow({ timeFrom: '07:00', timeTo: '08:00' })).toEqual({
    timeFrom: '07:00',
    timeTo: '21:00',
  });
});
