import { screen } from '@testing-library/react-native';

import { freezeClock, renderComponent } from '@/testing/renderComponent';
import { BEFORE_START, buildBookedRequest, buildClientRequest, END } from '@/testing/responses';

import { NoOffersAdvice } from './NoOffersAdvice';
import { RequestCard } from './RequestCard';
import { RequestOutcome } from './RequestOutcome';
import { RequestSummaryCard } from './RequestSummaryCard';

describe('before the requested date', () => {
  freezeClock(BEFORE_START);

  test.each([
    [0, null, 'No offers yet'],
    [3, 4000, '3 offers from €40'],
    [1, null, '1 offer, but its time has passed'],
  ])(
    '%i offers with the lowest price %j are shown as "%s"',
    (offerCount, lowestPriceCents, text) => {
      renderComponent(
        <RequestCard request={buildClientRequest({ offerCount, lowestPriceCents })} />,
      );

      expect(screen.getByText(text)).toBeVisible();
    },
  );

  test('a booked request shows its booked times and professional', () => {
    renderComponent(<RequestCard request={buildBookedRequest()} />);

    expect(screen.getByTestId('request-card')).toHaveTextContent(
      /Booked.*10:00–\u206011:00.*Sofia Nikolaou/,
    );
  });

  test('a request whose appointment was cancelled can be posted again', () => {
    renderComponent(<RequestCard request={buildBookedRequest({ isCancelled: true })} />);

    expect(screen.getByTestId('request-card')).toHaveTextContent(/Booking cancelled.*Post again/);
  });

  test('the summary of an open request shows its window with its status', () => {
    renderComponent(<RequestSummaryCard request={buildClientRequest({ date: '2027-03-11' })} />);

    expect(screen.getByRole('button')).toHaveTextContent(/Thu 11 Mar, 10:00–\u206014:00.*Open/);
  });

  test.each(['Curly', 'Filolaou 84'])(
    'the summary of a request without offers shows "%s"',
    (text) => {
      renderComponent(
        <RequestSummaryCard request={buildClientRequest({ hairTexture: 'curly' })} />,
      );

      expect(screen.getByText(text)).toBeVisible();
    },
  );

  test('the summary omits a notified count that is below the offer count', () => {
    const request = buildClientRequest({ notifiedCount: 2, offerCount: 3 });

    renderComponent(<RequestSummaryCard request={request} />);

    expect(screen.queryByText(/Sent to/)).toBeNull();
  });

  test('the advice states that no professional was notified', () => {
    renderComponent(<NoOffersAdvice request={buildClientRequest({ notifiedCount: 0 })} />);

    expect(screen.getByText('No stylist covers this spot yet')).toBeVisible();
  });
});

describe('after the end of the appointment', () => {
  freezeClock(END);

  test('the card shows a past visit', () => {
    renderComponent(<RequestCard request={buildBookedRequest()} />);

    expect(screen.getByText('Past visit')).toBeVisible();
  });

  test('the outcome states that the appointment is over', () => {
    renderComponent(<RequestOutcome request={buildBookedRequest()} />);

    expect(screen.getByText('Your appointment with Sofia Nikolaou is over.')).toBeVisible();
  });
});
