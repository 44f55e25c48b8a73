import type { OwnProfile, VerificationStep } from '@/api';

/** The sections that verification needs, in the order in which a new professional fills them in. */
export const REQUIRED_SECTIONS = ['about', 'services', 'area', 'documents'] as const;
export const OPTIONAL_SECTIONS = ['portfolio', 'premises'] as const;

export type RequiredSection = (typeof REQUIRED_SECTIONS)[number];
export type ProfileSection = RequiredSection | (typeof OPTIONAL_SECTIONS)[number];

const SECTIONS_BY_STEP: Record<VerificationStep, RequiredSection> = {
  bio: 'about',
  services: 'services',
  area: 'area',
  id: 'documents',
  licence: 'documents',
};

type Progress = Pick<OwnProfile, 'missingSteps'>;

export function listMissingSections({ missingSteps }: Progress): RequiredSection[] {
  return REQUIRED_SECTIONS.filter((section) =>
    missingSteps.some((step) => SECTIONS_BY_STEP[step] === section),
  );
}

/** Returns the first missing section after `currentSection`, or else the first one before it. */
export function findNextSection(
  profile: Progress,
  currentSection: RequiredSection,
): RequiredSection | undefined {
  const otherSections = listMissingSections(profile).filter(
    (section) => section !== currentSection,
  );
  const currentIndex = REQUIRED_SECTIONS.indexOf(currentSection);
  return (
    otherSections.find((section) => REQUIRED_SECTIONS.indexOf(section) > currentIndex) ??
    otherSections[0]
  );
}
