import type { RequestDraft } from './draft';

export const STEPS = ['what', 'when', 'where', 'review'] as const;
export const REVIEW_STEP_INDEX = STEPS.length - 1;

export type Step = (typeof STEPS)[number];

/** The fields that can show an error, by step. */
export const STEP_FIELDS: Record<Step, (keyof RequestDraft)[]> = {
  what: ['serviceType', 'description', 'photos'],
  when: ['date', 'timeFrom', 'timeTo'],
  where: ['location'],
  review: [],
};

export function getStep(stepIndex: number): Step {
  const step = STEPS[stepIndex];
  if (!step) throw new RangeError(`stepIndex=${stepIndex} is outside 0 to ${REVIEW_STEP_INDEX}`);
  return step;
}

export function getStepIndex(step: Step): number {
  return STEPS.indexOf(step);
}

/** Returns the index of the first step with an invalid field, or that of the review step. */
export function findIncompleteStepIndex(isInvalid: (name: keyof RequestDraft) => boolean): number {
  return STEPS.findIndex((step) => step === 'review' || STEP_FIELDS[step].some(isInvalid));
}
