import { QueryClient } from '@tanstack/react-query';

// Always try: a failed call is how the app learns that it is offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
