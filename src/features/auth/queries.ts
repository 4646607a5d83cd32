import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi, useSession } from "@/api/ApiContext";
import { readData, type ApiClient, type Schemas } from "@/api/client";
import { CURRENT_USER_KEY } from "@/api/currentUser";
import { useLanguage } from "@/hooks/useLanguage";

export type DocumentName = "terms" | "privacy";

type SignInMutation<Body> = UseMutationResult<void, Error, Body>;

const authKeys = {
  methods: ["auth", "methods"],
  document: (name: DocumentName, language: string) => ["auth", name, language],
} as const;

/** Offers every method until the server answers, so that none is missing while offline. */
export function useAuthMethods(): Schemas["AuthMethodsResponse"] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: authKeys.methods,
    queryFn: ({ signal }) => readData(api.GET("/auth/methods", { signal })),
  });
  return data ?? { phone: true, passwordReset: true };
}

export function useDocumentQuery(name: DocumentName): UseQueryResult<Schemas["DocumentResponse"]> {
  const api = useApi();
  const language = useLanguage();
  return useQuery({
    queryKey: authKeys.document(name, language),
    queryFn: ({ signal }) =>
      readData(api.GET(`/auth/${name}`, { params: { query: { language } }, signal })),
  });
}

function useSessionMutation<Body>(
  requestSession: (api: ApiClient, body: Body) => Promise<Schemas["SessionResponse"]>,
): SignInMutation<Body> {
  const api = useApi();
  const session = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => {
      const { accessToken, refreshToken, user } = await requestSession(api, body);
      queryClient.setQueryData(CURRENT_USER_KEY, user);
      await session.signIn({ accountId: user.id, accessToken, refreshToken });
    },
    // The variables hold a password or a code.
    gcTime: 0,
  });
}

export function useSignInMutation(): SignInMutation<Schemas["SignInRequest"]> {
  return useSessionMutation((api, body) => readData(api.POST("/auth/login", { body })));
}

export function useSignUpMutation(): SignInMutation<Schemas["SignUpRequest"]> {
  return useSessionMutation((api, body) => readData(api.POST("/auth/register", { body })));
}

export function usePhoneSignInMutation(): SignInMutation<Schemas["PhoneSignInRequest"]> {
  return useSessionMutation((api, body) => readData(api.POST("/auth/phone/login", { body })));
}

export function usePasswordResetMutation(): SignInMutation<Schemas["PasswordResetRequest"]> {
  return useSessionMutation((api, body) => readData(api.POST("/auth/password-reset", { body })));
}

export function useSendPhoneCodeMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: (phoneNumber) =>
      readData(api.POST("/auth/phone/code", { body: { phoneNumber, language } })),
  });
}

export function useSendResetCodeMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email) =>
      readData(api.POST("/auth/password-reset/code", { body: { email, language } })),
  });
}
