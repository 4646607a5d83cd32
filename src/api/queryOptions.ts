import type { UseMutationResult } from "@tanstack/react-query";

export type Mutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

/** Spread it into `useInfiniteQuery` for an endpoint that pages by `cursor`. */
export const CURSOR_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};
