import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnProfile } from '@/api';
import { Badge, ListGroup, ListRow, type IconName } from '@/components';

import { listMissingSections, type ProfileSection } from './sections';
import { summarizeSection } from './sectionSummaries';

const SECTION_ICONS: Record<ProfileSection, IconName> = {
  about: 'account-outline',
  services: 'content-cut',
  area: 'map-marker-radius-outline',
  documents: 'card-account-details-outline',
  portfolio: 'image-multiple-outline',
  premises: 'storefront-outline',
};

type ProfileSectionListProps = {
  profile: OwnProfile;
  sections: readonly ProfileSection[];
  /** Shows a check mark on each section without missing verification steps. */
  isChecklist?: boolean;
  /** Rows to show above the sections. */
  children?: ReactNode;
};

export function ProfileSectionList({
  profile,
  sections,
  isChecklist = false,
  children,
}: ProfileSectionListProps): ReactElement {
  const { t } = useTranslation('profileEditor');
  const missingSections: ProfileSection[] = listMissingSections(profile);
  const doneBadge = <Badge tone="success" icon="check" label={t('done')} />;
  return (
    <ListGroup>
      {children}
      {sections.map((section) => (
        <ListRow
          key={section}
          icon={SECTION_ICONS[section]}
          label={t(`${section}.title`)}
          description={summarizeSection(profile, section) || t(`${section}.placeholder`)}
          trailing={isChecklist && !missingSections.includes(section) ? doneBadge : undefined}
          onPress={() => router.push(`/profile/${section}`)}
        />
      ))}
    </ListGroup>
  );
}
