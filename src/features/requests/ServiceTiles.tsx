import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Grid,
  SectionHeader,
  SERVICE_TYPES,
  ServiceThumbnail,
  Text,
  useHasLargeText,
} from '@/components';

import { useOpenRequestForm } from './formNavigation';

const TILE_SERVICES = SERVICE_TYPES.filter((service) => service !== 'other');

/** Each tile opens the request form with its service chosen. */
export function ServiceTiles(): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const openRequestForm = useOpenRequestForm();
  const hasLargeText = useHasLargeText();
  return (
    <>
      <SectionHeader title={t('what.title')} />
      <Grid columnCount={hasLargeText ? 1 : 2}>
        {TILE_SERVICES.map((service) => (
          <Card
            key={service}
            onPress={() => openRequestForm({ service })}
            className="min-h-14 flex-1 flex-row items-center gap-2 p-2.5"
          >
            <ServiceThumbnail serviceType={service} size={36} />
            <Text variant="label" className="flex-1">
              {t(`common:services.${service}`)}
            </Text>
          </Card>
        ))}
      </Grid>
    </>
  );
}
