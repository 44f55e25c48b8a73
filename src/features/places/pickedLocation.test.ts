import type { Place } from '@/api';

import { findLocationIssue } from './locationValidation';
import { editAddress, fromPlace, fromSavedLocation, movePin } from './pickedLocation';

const ATHENS = { lat: 37.9755, lng: 23.7348 };
const NEXT_DOOR = { lat: 37.9758, lng: 23.7348 };
const ACROSS_TOWN = { lat: 38.02, lng: 23.7348 };
const THESSALONIKI = { lat: 40.6401, lng: 22.9444 };

const address = { addressText: 'Skoufa 30', addressDetails: '3rd floor' };
const saved = fromSavedLocation({ ...ATHENS, ...address });
const locality = fromPlace({ ...ATHENS, addressText: 'Ermou 25', precision: 'locality' } as Place);

test('a small correction of the pin keeps the address and its details', () => {
  expect(movePin(saved, NEXT_DOOR)).toMatchObject({ pin: NEXT_DOOR, ...address });
});

test('a pin away from a saved address clears the address and its details', () => {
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

test('editing a saved address makes its pin an estimate', () => {
  expect(editAddress(saved, 'Solonos 12').pin?.source).toBe('estimate');
});

test('an edited address is kept when the pin moves within the town', () => {
  expect(movePin(editAddress(saved, 'Solonos 12'), ACROSS_TOWN).addressText).toBe('Solonos 12');
});

test.each(['area', 'address'] as const)('unresolved search text makes an %s invalid', (kind) => {
  expect(findLocationIssue({ ...saved, searchText: 'Volos' }, kind)?.field).toBe('searchText');
});
