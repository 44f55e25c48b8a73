import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnProfile } from '@/api';
import { Badge, ListGroup, ListRow, type IconName } from '@/components';

import { listMissingParts, type ProfilePart } from './parts';
import { summarizePart } from './partSummaries';

const PART_ICONS: Record<ProfilePart, IconName> = {
  about: 'account-outline',
  services: 'content-cut',
  area: 'map-marker-radius-outline',
  documents: 'card-account-details-outline',
  portfolio: 'image-multiple-outline',
  premises: 'storefront-outline',
};

type PartListProps = {
  profile: OwnProfile;
  parts: readonly ProfilePart[];
  /** Marks each part that verification no longer lacks. */
  isChecklist?: boolean;
  /** Rows to show above the parts. */
  children?: ReactNode;
};

export function PartList({
  profile,
  parts,
  isChecklist = false,
  children,
}: PartListProps): ReactElement {
  const { t } = useTranslation('profileEditor');
  const missingParts: ProfilePart[] = listMissingParts(profile);
  const doneBadge = <Badge tone="success" icon="check" label={t('done')} />;
  return (
    <ListGroup>
      {children}
      {parts.map((part) => (
        <ListRow
          key={part}
          icon={PART_ICONS[part]}
          label={t(`${part}.title`)}
          description={summarizePart(profile, part) || t(`${part}.placeholder`)}
          trailing={isChecklist && !missingParts.includes(part) ? doneBadge : undefined}
          onPress={() => router.push(`/profile/${part}`)}
        />
      ))}
    </ListGroup>
  );
}
