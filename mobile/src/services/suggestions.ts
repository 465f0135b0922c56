import { pickSchema, type AutoPick, type PickRequest } from '@meal-prep/core/suggestions/autoPick';
import {
  suggestionsSchema,
  type RearrangeRequest,
  type Suggestion,
} from '@meal-prep/core/suggestions/rearrange';
import { api } from './api';

/** The phone can pick by itself, so it does not wait long for the server. */
const PICK_TIMEOUT_MS = 1500;

export const fetchPick = async (request: PickRequest): Promise<AutoPick> =>
  pickSchema.parse((await api.post('/autopick', request, { timeout: PICK_TIMEOUT_MS })).data);

export const fetchSuggestions = async (request: RearrangeRequest): Promise<Suggestion[]> =>
  suggestionsSchema.parse((await api.post('/rearrange', request)).data).suggestions;
