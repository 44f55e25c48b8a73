import { render, screen } from '@testing-library/react-native';

import type { ReceivedOffer } from '@/api';
import { buildReceivedOffer } from '@/testing/responses';

import { OfferChanges } from './OfferChanges';

const offer = buildReceivedOffer();

test.each<[Partial<ReceivedOffer>, string]>([
  [{ priceCents: 9000 }, 'Price: was €40, now €90'],
  [{ proposedStart: '2027-01-16T10:00:00Z' }, 'Time: was 10:00, now 12:00'],
  [
    { placeType: 'premises', premisesLocality: 'Kolonaki' },
    'Place: was At your place, now At the salon · Kolonaki',
  ],
  [{ message: 'Dye costs extra' }, 'Message: was No message, now Dye costs extra'],
])('%j is the only listed change', (change, expectedLabel) => {
  render(<OfferChanges oldOffer={offer} newOffer={{ ...offer, ...change }} country="GR" />);

  expect(screen.getByRole('group')).toHaveAccessibleName(expectedLabel);
});
