import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, ListGroup, Screen, ScreenScrollView, Text } from '@/components';

const CREDITS = [
  { subject: 'towns', source: 'GeoNames (CC BY 4.0)' },
  { subject: 'addresses', source: 'Kadaster, BAG (CC0) · LJPc' },
  { subject: 'streets', source: 'Greek Postal Code DB (MIT), ELTA, LocationIQ' },
  { subject: 'borders', source: '© OpenStreetMap contributors (ODbL)' },
  { subject: 'pictures', source: 'Fluent Emoji, Microsoft (MIT) · Lorelei, Lisa Wischofsky (CC0)' },
  { subject: 'icons', source: 'Material Design Icons, Pictogrammers (Apache 2.0)' },
  { subject: 'fonts', source: 'Manrope, Dancing Script (SIL OFL 1.1)' },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('credits.title')} />}>
      <ScreenScrollView>
        <ListGroup>
          {CREDITS.map(({ subject, source }) => (
            <View key={subject} className="py-3">
              <Text variant="subheading">{t(`credits.${subject}`)}</Text>
              <Text color="textSecondary">{source}</Text>
            </View>
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
