import type { OwnProfile, VerificationStep } from '@/api';

/** The parts that verification needs, in the order in which a new professional fills them in. */
export const REQUIRED_PARTS = ['about', 'services', 'area', 'documents'] as const;
export const OPTIONAL_PARTS = ['portfolio', 'premises'] as const;

export type RequiredPart = (typeof REQUIRED_PARTS)[number];
export type ProfilePart = RequiredPart | (typeof OPTIONAL_PARTS)[number];

const PARTS_BY_STEP: Record<VerificationStep, RequiredPart> = {
  bio: 'about',
  services: 'services',
  area: 'area',
  id: 'documents',
  licence: 'documents',
};

type Progress = Pick<OwnProfile, 'missingSteps'>;

export function listMissingParts({ missingSteps }: Progress): RequiredPart[] {
  return REQUIRED_PARTS.filter((part) => missingSteps.some((step) => PARTS_BY_STEP[step] === part));
}

/** Returns the first missing part after `currentPart`, or else the first one before it. */
export function findNextPart(
  profile: Progress,
  currentPart: RequiredPart,
): RequiredPart | undefined {
  const otherParts = listMissingParts(profile).filter((part) => part !== currentPart);
  const currentIndex = REQUIRED_PARTS.indexOf(currentPart);
  return otherParts.find((part) => REQUIRED_PARTS.indexOf(part) > currentIndex) ?? otherParts[0];
}
