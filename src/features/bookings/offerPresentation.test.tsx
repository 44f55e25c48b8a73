import { screen } from '@testing-library/react-native';

import type { ClientRequest, ReceivedOffer } from '@/api';
import { SheetHost } from '@/components';
import { renderComponent } from '@/testing/renderComponent';
import {
  buildBookedRequest,
  buildClientRequest,
  buildPublicProfile,
  buildReceivedOffer,
} from '@/testing/responses';

import { ComparedMessages } from './ComparedMessages';
import { ComparisonTable } from './ComparisonTable';
import { EmptyComparison } from './EmptyComparison';
import { MismatchBadges, OfferStatusBadge } from './OfferBadges';
import { OfferCard } from './OfferCard';
import { OfferTerms } from './OfferTerms';

const MESSAGE = 'Children €18 each, without washing.';

test.each<[keyof ReceivedOffer, string]>([
  ['isDifferentTime', 'Different time'],
  ['isDifferentPlace', 'Different place'],
  ['exceedsTravelRadius', 'Further than you asked'],
])('an offer with %s has the badge "%s"', (field, expectedLabel) => {
  renderComponent(<MismatchBadges offer={buildReceivedOffer({ [field]: true })} />);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test.each([
  [false, 'Accepted'],
  [true, 'Booking cancelled'],
])('an accepted offer with isBookingCancelled=%s has the badge "%s"', (isCancelled, label) => {
  const offer = buildReceivedOffer({ status: 'accepted' });

  renderComponent(<OfferStatusBadge offer={offer} isBookingCancelled={isCancelled} />);

  expect(screen.getByText(label)).toBeVisible();
});

test('the comparison marks only the best value of a row', () => {
  const offers = [
    buildReceivedOffer({ id: 'later', proposedStart: '2027-01-16T09:00:00Z' }),
    buildReceivedOffer({ id: 'earlier', proposedStart: '2027-01-16T08:00:00Z' }),
  ];
  renderComponent(
    <ComparisonTable offers={offers} request={buildClientRequest()} isStacked={false} />,
  );

  const cells = screen.getAllByTestId('time-cell');

  expect(cells[0]).toHaveTextContent('11:00');
  expect(cells[1]).toHaveTextContent('10:00Earliest');
});

test('a stacked comparison names the professional in each row', () => {
  const offers = [buildReceivedOffer()];

  renderComponent(<ComparisonTable offers={offers} request={buildClientRequest()} isStacked />);

  expect(screen.getAllByText('Sofia')).toHaveLength(screen.getAllByRole('heading').length);
});

test.each(['Completed appointments', 'Portfolio'])(
  'the comparison omits the row "%s" when it is empty',
  (label) => {
    const offers = [buildReceivedOffer()];

    renderComponent(<ComparisonTable offers={offers} request={buildClientRequest()} isStacked />);

    expect(screen.queryByText(label)).toBeNull();
  },
);

test('the comparison shows the message of an offer', () => {
  renderComponent(<ComparedMessages offers={[buildReceivedOffer({ message: MESSAGE })]} />);

  expect(screen.getByText(`“${MESSAGE}”`)).toBeVisible();
});

test.each([
  ['the message of the offer', `“${MESSAGE}”`],
  ['what the professional receives', /will get your name, phone number, email/],
])('the confirmation shows %s', (_name, expectedText) => {
  const offer = buildReceivedOffer({ message: MESSAGE });

  renderComponent(<OfferTerms offer={offer} request={buildClientRequest()} />);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each<[string, ClientRequest]>([
  ['Nothing to compare', buildClientRequest()],
  ['This request is booked', buildBookedRequest()],
  ['This request was cancelled', buildClientRequest({ status: 'cancelled' })],
  ['This request has expired', buildClientRequest({ status: 'expired' })],
])('an empty comparison has the title "%s"', (expectedTitle, request) => {
  renderComponent(<EmptyComparison request={request} />);

  expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
});

test.each(['Studio Chalkos', 'Greek, English', '3 of 5 paid as offered'])(
  'an offer’s card shows "%s"',
  (text) => {
    const professional = buildPublicProfile({
      salonName: 'Studio Chalkos',
      spokenLanguages: ['el', 'en'],
      priceRecord: { keptCount: 3, answerCount: 5 },
    });
    const offer = buildReceivedOffer({ professional });

    renderComponent(
      <SheetHost>
        <OfferCard
          offer={offer}
          country="GR"
          isLowestPrice={false}
          isPrimary
          onAccept={jest.fn()}
        />
      </SheetHost>,
    );

    expect(screen.getByText(text)).toBeVisible();
  },
);
