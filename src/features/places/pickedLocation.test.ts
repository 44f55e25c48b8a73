import type { Place } from '@/api';

import { findLocationIssue } from './locationValidation';
import {
  applyNearestAddress,
  editAddress,
  editAddressParts,
  fromPlace,
  fromSavedLocation,
  isSameHouse,
  movePin,
} from './pickedLocation';

const ATHENS = { lat: 37.9755, lng: 23.7348 };
const NEXT_DOOR = { lat: 37.9758, lng: 23.7348 };
const ACROSS_TOWN = { lat: 38.02, lng: 23.7348 };
const THESSALONIKI = { lat: 40.6401, lng: 22.9444 };

const address = { addressText: 'Skoufa 30', addressDetails: '3rd floor' };
const saved = fromSavedLocation({ ...ATHENS, ...address });
const locality = pickPlace({ street: 'Ermou', houseNumber: '25' });
const door = pickPlace({ street: 'Ermou', houseNumber: '25', precision: 'address' });

function pickPlace(overrides: Partial<Place>) {
  return fromPlace({
    ...ATHENS,
    label: 'Athens',
    detail: 'Attica, Greece',
    addressText: 'Ermou 25',
    street: null,
    houseNumber: null,
    areaText: 'Athens',
    isAreaTyped: true,
    country: 'GR',
    precision: 'locality',
    ...overrides,
  });
}

test('a small correction of the pin keeps the whole address', () => {
  expect(movePin(saved, NEXT_DOOR)).toMatchObject({ pin: NEXT_DOOR, ...address });
});

test('a pin away from a saved address clears the whole address', () => {
  expect(movePin(saved, ACROSS_TOWN)).toMatchObject({ addressText: '', addressDetails: '' });
});

test('a pin placed after typing takes the typed address without the old details', () => {
  const location = movePin({ ...saved, searchText: ' Solonos 12 ' }, NEXT_DOOR);

  expect(location).toMatchObject({ addressText: 'Solonos 12', addressDetails: '', searchText: '' });
});

test('a locality result keeps its address through several moves within the town', () => {
  expect(movePin(movePin(locality, ACROSS_TOWN), NEXT_DOOR).addressText).toBe('Ermou 25');
});

test('a locality result loses its address in another city', () => {
  expect(movePin(locality, THESSALONIKI).addressText).toBe('');
});

test('editing a saved address clears its details', () => {
  expect(editAddress(saved, 'Solonos 12').addressDetails).toBe('');
});

test('editing a saved address makes its pin approximate', () => {
  expect(editAddress(saved, 'Solonos 12').pin?.isExact).toBe(false);
});

test('an edited address is kept when the pin moves within the town', () => {
  expect(movePin(editAddress(saved, 'Solonos 12'), ACROSS_TOWN).addressText).toBe('Solonos 12');
});

test.each(['area', 'address'] as const)('unresolved search text makes an %s invalid', (kind) => {
  expect(findLocationIssue({ ...saved, searchText: 'Volos' }, kind)?.field).toBe('searchText');
});

test.each([
  ['a locality result', locality, false],
  ['a moved pin', movePin(locality, NEXT_DOOR), true],
  ['a coarse device position', movePin(locality, NEXT_DOOR, false), false],
  ['a door from the register', door, true],
  ['a door whose address was edited', editAddress(door, 'Ermou 90'), false],
  ['a placed pin whose address was edited', editAddress(movePin(door, NEXT_DOOR), 'Gate'), true],
  ['a saved approximate pin', fromSavedLocation({ ...ATHENS, isPinExact: false }), false],
])('the pin of %s has the expected exactness', (_name, location, expected) => {
  expect(location.pin?.isExact).toBe(expected);
});

test.each([
  ['a town', pickPlace({}), 'street'],
  ['a postcode and number', pickPlace({ houseNumber: '24' }), 'street'],
  ['a street without a number', pickPlace({ street: 'Ermou' }), 'houseNumber'],
  ['a street and number', locality, undefined],
  ['an exact pin alone', movePin(pickPlace({}), NEXT_DOOR), 'street'],
  ['an exact pin with a description', movePin(pickPlace({ street: 'Gate' }), NEXT_DOOR), undefined],
])('%s has the expected missing input', (_name, location, expectedField) => {
  expect(findLocationIssue(location, 'address')?.field).toBe(expectedField);
});

test.each([
  ['Ermou 25, 105 63 Athens', undefined],
  ['25 Ermou, Athens', undefined],
  ['Ermou, 105 63 Athens', 'addressText'],
  ['105 63 Athens', 'addressText'],
  ['9991 BR Middelstum, nr. 24', 'addressText'],
])('an approximate pin saved with "%s" has the missing input %s', (addressText, expectedField) => {
  const location = fromSavedLocation({ ...ATHENS, isPinExact: false, addressText });

  expect(findLocationIssue(location, 'address')?.field).toBe(expectedField);
});

test('a town is enough for a client who travels', () => {
  expect(findLocationIssue(pickPlace({}), 'origin')).toBeNull();
});

test('the street and number are joined with the area', () => {
  const parts = { street: 'Akkerstraat ', houseNumber: '24', areaText: '9991 BR Middelstum' };

  expect(editAddressParts(pickPlace({}), parts).addressText).toBe(
    'Akkerstraat 24, 9991 BR Middelstum',
  );
});

test('the nearest address completes a location that lacked its street', () => {
  const location = applyNearestAddress(movePin(pickPlace({}), NEXT_DOOR), 'Ermou 25, Athens');

  expect(findLocationIssue(location, 'address')).toBeNull();
});

test.each([
  ['Damrak 12-2, Amsterdam', true],
  ['Damrak 120, Amsterdam', false],
])('isSameHouse of "%s" and Damrak 12 is %s', (addressText, expected) => {
  expect(isSameHouse(addressText, 'Damrak 12, 1012 LG Amsterdam')).toBe(expected);
});
