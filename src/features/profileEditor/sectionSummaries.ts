import type { OwnProfile } from '@/api';
import { i18n } from '@/i18n';

import type { ProfileSection } from './sections';

const MAX_EXCERPT_LENGTH = 72;

function createExcerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? excerpt.replace(/[ ,.;:]*$/, '…') : excerpt;
}

function summarizeDocuments({ documents, isVerified }: OwnProfile): string {
  if (isVerified && documents.length === 0) return i18n.t('profileEditor:documents.erased');
  return documents.map(({ kind }) => i18n.t(`profileEditor:documents.kinds.${kind}`)).join(' · ');
}

/** Returns a summary of the `section` fields of `profile`, or '' if they are empty. */
export function summarizeSection(profile: OwnProfile, section: ProfileSection): string {
  const { areaLocality: locality, areaRadiusKm: radiusKm, portfolioCount: count } = profile;
  switch (section) {
    case 'about':
      return createExcerpt(profile.bio);
    case 'services':
      return profile.services.map((service) => i18n.t(`services.${service}`)).join(' · ');
    case 'area':
      return locality ? i18n.t('profileEditor:area.summary', { locality, radiusKm }) : '';
    case 'documents':
      return summarizeDocuments(profile);
    case 'portfolio':
      return count > 0 ? i18n.t('photoCount', { count }) : '';
    case 'premises':
      return profile.premisesAddress ?? '';
  }
}
