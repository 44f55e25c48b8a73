/** Each feature has one file of rules. Rules for the same endpoint or event add up. */
import type { Tag } from '../tags';

import { accountRules } from './account';
import { appointmentRules } from './appointments';
import { conversationRules } from './conversations';
import { deskRules } from './desk';
import { favouriteRules } from './favourites';
import { moderationRules } from './moderation';
import { offerRules } from './offers';
import { profileRules } from './profiles';
import { requestRules } from './requests';
import { resultRules } from './results';
import { scheduleRules } from './schedules';
import type { CacheRules } from './types';

const FEATURE_RULES: CacheRules[] = [
  accountRules,
  appointmentRules,
  conversationRules,
  deskRules,
  favouriteRules,
  moderationRules,
  offerRules,
  profileRules,
  requestRules,
  scheduleRules,
  resultRules,
];

type RuleKind = keyof CacheRules;
type RulesByName = Record<string, Tag[] | ((arg: unknown, data: unknown) => Tag[]) | undefined>;

export function listRuleNames(kind: RuleKind): string[] {
  return FEATURE_RULES.flatMap((rules) => Object.keys(rules[kind] ?? {}));
}

/** `arg` is the endpoint's argument or the event's payload. */
export function listTags(kind: RuleKind, name: string, arg: unknown, data?: unknown): Tag[] {
  return FEATURE_RULES.flatMap((rules) => {
    const rule = (rules[kind] as RulesByName | undefined)?.[name] ?? [];
    return typeof rule === 'function' ? rule(arg, data) : rule;
  });
}
