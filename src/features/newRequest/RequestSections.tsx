import { Fragment, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Icon,
  ListGroup,
  ListRow,
  SectionHeader,
  SERVICE_ICONS,
  Text,
  useHasLargeText,
} from '@/components';
import { useFormatters } from '@/i18n';
import { formatTimeRange } from '@/utils/time';

import { FailedUploads } from './FailedUploads';
import { getStep, getStepIndex } from './steps';
import type { DraftPhotos } from './useDraftPhotos';
import type { RequestForm } from './validation';
import { WhatStep } from './WhatStep';
import { WhenFields } from './WhenStep';
import { WhereStep } from './WhereStep';

export const SECTIONS = ['what', 'when', 'where'] as const;
export type Section = (typeof SECTIONS)[number];

const SECTION_FIELDS = { what: WhatStep, when: WhenFields, where: WhereStep };

type SectionRowProps = { form: RequestForm; section: Section };

/** The values of a collapsed section. Pressing it expands the section. */
function SectionRow({ form, section }: SectionRowProps): ReactElement {
  const { t } = useTranslation(['newRequest', 'common', 'rebooking']);
  const { formatDate } = useFormatters();
  const hasLargeText = useHasLargeText();
  const draft = useWatch({ control: form.control, compute: (values) => values });
  const { serviceType, personCount, date, location } = draft;
  const people = personCount && t('rebooking:personCount', { count: personCount });
  const summaries = {
    what: {
      icon: SERVICE_ICONS[serviceType ?? 'other'],
      value: [serviceType && t(`common:services.${serviceType}`), people],
      description: draft.description.replaceAll(/\s+/g, ' '),
    },
    when: {
      icon: 'calendar-outline',
      value: [date && `${formatDate(date)}, ${formatTimeRange(draft.timeFrom, draft.timeTo)}`],
      description: undefined,
    },
    where: {
      icon: 'map-marker-outline',
      value: [location.addressText],
      description: t(`review.preferences.${draft.placePreference}`),
    },
  } as const;
  const { icon, value, description } = summaries[section];
  return (
    <ListGroup>
      <ListRow
        icon={icon}
        label={value.filter(Boolean).join(' · ') || t(`${section}.title`)}
        description={description || undefined}
        descriptionLineCount={2}
        trailing={
          hasLargeText ? (
            <Icon name="pencil-outline" />
          ) : (
            <Text variant="captionBold">{t('rebooking:change')}</Text>
          )
        }
        onPress={() => {
          Keyboard.dismiss();
          form.setValue('stepIndex', getStepIndex(section));
        }}
      />
    </ListGroup>
  );
}

type RequestSectionsProps = { form: RequestForm; draftPhotos: DraftPhotos };

/** A filled-in request on one screen. The section at `stepIndex` shows its fields. */
export function RequestSections({ form, draftPhotos }: RequestSectionsProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const expandedStep = getStep(useWatch({ control: form.control, name: 'stepIndex' }));
  return (
    <>
      <FailedUploads form={form} draftPhotos={draftPhotos} />
      {SECTIONS.map((section) => {
        const Fields = SECTION_FIELDS[section];
        return section === expandedStep ? (
          <Fragment key={section}>
            <SectionHeader title={t(`${section}.title`)} />
            <Fields form={form} draftPhotos={draftPhotos} />
          </Fragment>
        ) : (
          <SectionRow key={section} form={form} section={section} />
        );
      })}
    </>
  );
}
