import { ListedRegion, ListedTemplate, MINUTE, Profile, Setup } from '@field-service/domain';
import { keepPreviousData, QueryClient, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { call } from './call.ts';
import { onSessionChange } from './session.ts';

// Left to pause while offline, a save would go out unannounced later; a failure is shown at once instead.
export const queryClient = new QueryClient({
  defaultOptions: {
    // Signed file addresses last 15 minutes, so a page that stays open reads them again sooner.
    queries: { retry: false, networkMode: 'always', refetchInterval: 10 * MINUTE },
    mutations: { networkMode: 'always' },
  },
});
onSessionChange(() => queryClient.clear());

/** Reads a path, if given one. While a new path loads, the last one's data stays, so that a list does not flicker. */
export function useApi<Reply extends v.GenericSchema>(reply: Reply, path: string | null) {
  return useQuery<v.InferOutput<Reply>>({
    queryKey: [path],
    queryFn: path === null ? skipToken : ({ signal }) => call(reply, path, { signal }),
    placeholderData: keepPreviousData,
  });
}

/** Makes a change, and then reads all that is on show again: even a failed bulk change may have altered some. */
export function useChange<Input, Result>(mutationFn: (input: Input) => Promise<Result>) {
  return useMutation({ mutationFn, onSettled: () => void queryClient.invalidateQueries() });
}

export const useRegions = () => useApi(v.array(ListedRegion), '/api/regions');
export const useTechnicians = () => useApi(v.array(Profile), '/api/technicians');
export const useTemplates = () => useApi(v.array(ListedTemplate), '/api/templates');
export const useSetup = (signedIn = true) => useApi(Setup, signedIn ? '/api/setup' : null);
/** In the server's time zone. The frame reads it first, so that it is there when a dialog opens. */
export const useToday = (): string => useSetup().data?.today ?? '';
