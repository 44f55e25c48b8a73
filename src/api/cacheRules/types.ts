import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { EventPayloads } from '../generatedEvents';
import type { historyApi } from '../messageHistory';
import type { Tag } from '../tags';

type Endpoints = typeof historyApi.endpoints;
type Arg<Name extends keyof Endpoints> = Endpoints[Name]['Types']['QueryArg'];
type Response<Name extends keyof Endpoints> = Endpoints[Name]['Types']['ResultType'];

export type EndpointName = keyof Endpoints;

/** What the cache holds for an endpoint: its response, or the loaded pages of a paged list. */
export type CachedData<Name extends EndpointName> = Name extends `${string}Pages`
  ? InfiniteData<Response<Name>, string | null>
  : Response<Name>;

/** `data` is undefined when the request failed. */
type EndpointRules = {
  [Name in EndpointName]?: Tag[] | ((arg: Arg<Name>, data?: CachedData<Name>) => Tag[]);
};

export type CacheRules = {
  /** The tags that each query provides. */
  queries?: EndpointRules;
  /** The tags that each mutation invalidates, also when it fails. */
  mutations?: EndpointRules;
  /** The tags that each socket event invalidates. */
  events?: { [Name in keyof EventPayloads]?: Tag[] | ((payload: EventPayloads[Name]) => Tag[]) };
};
