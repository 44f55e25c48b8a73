import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import type { OfferInput, OfferOptions, ProfessionalRequest, SlotNeighbor, StartSlot } from '@/api';
import { getFormatters, i18n } from '@/i18n';
import { freezeClock, renderComponent } from '@/testing/renderComponent';
import { buildProfessionalRequest, END, START } from '@/testing/responses';

import { getInitialValues, type OfferValues } from './offerSchema';
import { PlaceField } from './PlaceField';
import { PriceInput } from './PriceInput';
import { SlotNotice } from './SlotNotice';
import { listShortlistStarts } from './slots';
import { StartRow } from './StartRow';
import { StartTile } from './StartTile';

const SUGGESTED_START = '2027-01-16T10:00:00Z';
const NEIGHBOR: SlotNeighbor = {
  start: START,
  end: END,
  serviceType: 'cut',
  isBusyPeriod: false,
  label: null,
  distanceKm: 1,
  travelMin: 3,
  isReachable: true,
};
const FREE_SLOT: StartSlot = {
  start: END,
  status: 'free',
  hasScheduleFit: false,
  isShortNotice: false,
  isOutsideHours: false,
  previous: null,
  next: null,
};

function renderPlaceField(distanceKm: number | null, overrides: Partial<ProfessionalRequest> = {}) {
  const request = buildProfessionalRequest(overrides);
  function Form() {
    const { control } = useForm<OfferValues, unknown, OfferInput>({
      defaultValues: { placeType: 'client' },
    });
    return <PlaceField control={control} request={request} premisesDistanceKm={distanceKm} />;
  }
  renderComponent(<Form />, 'professional');
}

test.each([
  [END, END],
  [null, SUGGESTED_START],
])('with the default start %s, the form preselects %s', (proposedStart, expectedStart) => {
  const options = {
    offerDefaults: { priceCents: 4000, durationMin: 60, placeType: 'client', proposedStart },
    suggestedStart: SUGGESTED_START,
  } as OfferOptions;

  const values = getInitialValues(options, getFormatters('en'));

  expect(values.proposedStart).toBe(Date.parse(expectedStart));
});

describe('PriceInput', () => {
  afterAll(() => i18n.changeLanguage('en'));

  test.each([
    ['en', ['€']],
    ['el', ['37', '€']],
  ])('in %s draws %j beside the input', async (language, expectedTexts) => {
    await act(() => i18n.changeLanguage(language));

    renderComponent(<PriceInput ref={null} value="37" onChange={jest.fn()} isInvalid={false} />);

    const texts = screen.getAllByText(/./, { includeHiddenElements: true });
    expect(texts.map(({ props }) => props.children)).toEqual(expectedTexts);
  });

  test.each(['en', 'el'])('in %s hides those texts from screen readers', async (language) => {
    await act(() => i18n.changeLanguage(language));

    renderComponent(<PriceInput ref={null} value="37" onChange={jest.fn()} isInvalid={false} />);

    expect(screen.queryByText(/./)).toBeNull();
  });
});

describe('PlaceField', () => {
  test('has a button to add premises', () => {
    renderPlaceField(null);

    expect(screen.getByRole('button', { name: 'Add my salon' })).toBeVisible();
  });

  test.each<[Partial<ProfessionalRequest>, RegExp]>([
    [{ placePreference: 'client' }, /The client prefers their own place/],
    [{ travelRadiusKm: 2 }, /the client will only travel 2.km/],
  ])('with premises 8 km from a request with %j shows %s', (overrides, expectedText) => {
    renderPlaceField(8, overrides);

    fireEvent.press(screen.getByRole('radio', { name: 'At my salon' }));

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

test.each<[string, Partial<StartSlot>, RegExp]>([
  [
    'that is unreachable',
    { status: 'unreachable', previous: { ...NEIGHBOR, isReachable: false } },
    /may not arrive in time from your 10:00 cut.+ 20 km\/h/,
  ],
  ['at short notice', { isShortNotice: true }, /^11:00 is very soon/],
])('SlotNotice describes a start %s', (_name, overrides, expectedText) => {
  const slot = { ...FREE_SLOT, ...overrides };

  renderComponent(<SlotNotice slot={slot} timeZone="Europe/Athens" travelSpeedKmh={20} />);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each<[Partial<SlotNeighbor>, string]>([
  [{}, 'After your 10:00 cut, 1 km away'],
  [{ isBusyPeriod: true, label: 'Dentist', distanceKm: 0 }, 'After “Dentist”'],
  [{ isBusyPeriod: true, distanceKm: 0 }, 'After your blocked time'],
])('StartRow describes a start after %j as "%s"', (overrides, expectedText) => {
  const slot = { ...FREE_SLOT, previous: { ...NEIGHBOR, ...overrides } };
  const props = { start: Date.parse(END), timeZone: 'Europe/Athens', slot, onPress: jest.fn() };

  renderComponent(<StartRow {...props} reason="after_previous" isBest isSelected />);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a chosen start replaces the last suggestion in the shortlist', () => {
  const suggestions = [30, 10, 20].map((timestamp) => ({
    start: new Date(timestamp).toISOString(),
    reason: 'free' as const,
  }));

  expect(listShortlistStarts(suggestions, 25)).toEqual([10, 25, 30]);
});

describe('StartTile', () => {
  freezeClock(END);

  test.each([FREE_SLOT, undefined])('is disabled once its start has passed, for %j', (slot) => {
    const props = { start: Date.parse(END), timeZone: 'Europe/Athens', slot };

    renderComponent(<StartTile {...props} isSelected={false} onPress={jest.fn()} />);

    expect(screen.getByRole('radio', { name: '11:00, already passed' })).toBeDisabled();
  });
});
