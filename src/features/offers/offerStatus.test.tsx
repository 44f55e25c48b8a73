import { screen } from '@testing-library/react-native';

import { getErrorMessage, type SentOffer } from '@/api';
import { freezeClock, renderComponent } from '@/testing/renderComponent';
import { buildProfessionalRequest, buildSentOffer, END, START } from '@/testing/responses';

import { RequestClosedState } from './RequestClosedState';
import { SentOfferCard } from './SentOfferCard';

freezeClock(START);

test.each<[Partial<SentOffer>, string | RegExp]>([
  [{ proposedStart: END }, 'The client hasn’t seen it yet'],
  [{ proposedStart: END, isSeen: true }, 'Seen by the client'],
  [{ proposedStart: START }, /^Your start time has passed/],
  [{ status: 'accepted' }, 'The client chose you'],
  [{ status: 'accepted', appointmentStatus: 'cancelled' }, 'The appointment was cancelled'],
  [{ status: 'accepted', appointmentStatus: 'completed' }, 'The appointment is completed'],
  [{ status: 'declined', closeReason: 'other_offer_chosen' }, 'The client chose another offer'],
  [{ status: 'declined', closeReason: 'hidden', isHidden: true }, 'A moderator hid this offer'],
])('the card of an offer with %j shows "%s"', (overrides, expectedText) => {
  renderComponent(<SentOfferCard offer={buildSentOffer(overrides)} />, 'professional');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('an accepted offer shows the day to which its appointment moved', () => {
  const offer = buildSentOffer({ status: 'accepted', proposedStart: '2027-01-20T08:00:00Z' });

  renderComponent(<SentOfferCard offer={offer} />, 'professional');

  expect(screen.getByText(/Wed 20 Jan, 10:00/)).toBeVisible();
});

test.each([
  ['booked', 'The client booked another stylist.'],
  ['cancelled', 'It was cancelled, so it takes no more offers.'],
  ['expired', 'Its time passed without a booking.'],
] as const)('the form of a request that is %s shows "%s"', (status, expectedText) => {
  const request = buildProfessionalRequest({ status });

  renderComponent(<RequestClosedState request={request} />, 'professional');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the error for an expired request states that it has expired', () => {
  const error = { code: 'request_closed', fields: {}, reason: 'expired' };

  expect(getErrorMessage(error)).toBe('This request has expired.');
});
