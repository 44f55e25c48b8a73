/** The row under a request's summary, which says how far it has come. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Booking, ClientRequest, Invitation, OfferAuthor } from '@/api';
import { Avatar, Badge, Icon, Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';
import { getFirstName } from '@/utils/text';

const AVATAR_SIZE = 28;

type PeopleRowProps = { people: OfferAuthor[]; badge?: ReactNode; children: ReactNode };

function PeopleRow({ people, badge, children }: PeopleRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className="min-h-7 flex-row items-center gap-2">
      {people.length > 0 && !hasLargeText && (
        <View className="flex-row pl-1">
          {people.map(({ displayName, avatar }, index) => (
            <View key={index} className="-ml-1">
              <Avatar name={displayName} image={avatar} size={AVATAR_SIZE} shape="circle" />
            </View>
          ))}
        </View>
      )}
      <View
        className={`flex-1 gap-2 ${hasLargeText ? 'items-start' : 'flex-row items-center justify-between'}`}
      >
        <Text color="textSecondary" className="shrink">
          {children}
        </Text>
        {badge}
      </View>
      <Icon name="chevron-right" />
    </View>
  );
}

export function OffersRow({ request }: { request: ClientRequest }): ReactElement {
  const { t } = useTranslation(['common', 'requests', 'rebooking']);
  const { formatPrice } = useFormatters();
  const { bidders, offerCount: count, lowestPriceCents, newOfferCount } = request;
  const badge = newOfferCount > 0 && (
    <Badge tone="info" label={t('rebooking:home.newOfferCount', { count: newOfferCount })} />
  );
  return (
    <PeopleRow people={bidders} badge={badge}>
      {lowestPriceCents === null ? (
        t('requests:noAcceptableOffers', { count })
      ) : (
        <>
          <Text variant="label">{t('offerCount', { count })}</Text>{' '}
          {t('requests:fromPrice', { count, price: formatPrice(lowestPriceCents) })}
        </>
      )}
    </PeopleRow>
  );
}

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation('rebooking');
  const { professional, status } = invitation;
  return (
    <PeopleRow people={[professional]}>
      <Text variant="label">
        {t(`invitation.${status}.title`, { name: getFirstName(professional.displayName) })}
      </Text>
    </PeopleRow>
  );
}

export function BookingRow({ booking }: { booking: Booking }): ReactElement {
  const { formatPrice } = useFormatters();
  return (
    <PeopleRow people={[booking.professional]}>
      <Text variant="label">{booking.professional.displayName}</Text> ·{' '}
      {formatPrice(booking.priceCents)}
    </PeopleRow>
  );
}
