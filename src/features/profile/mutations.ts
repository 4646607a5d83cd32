import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { CURRENT_USER_KEY, type CurrentUser } from "@/api/currentUser";

export function useUpdateProfileMutation(): UseMutationResult<
  CurrentUser,
  Error,
  Schemas["UpdateProfileRequest"]
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(api.PUT("/me", { body })),
    onSuccess(user) {
      // Posts, comments, messages, members and listings all carry the nickname and the avatar.
      void queryClient.invalidateQueries();
      queryClient.setQueryData(CURRENT_USER_KEY, user);
    },
  });
}

export function useChangePasswordMutation(): UseMutationResult<
  unknown,
  Error,
  Schemas["ChangePasswordRequest"]
> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => readData(api.PUT("/me/password", { body })),
    // The variables hold passwords.
    gcTime: 0,
  });
}
