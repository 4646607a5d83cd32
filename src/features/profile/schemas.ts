import { z } from "zod/v3";

import { newPasswordSchema, nicknameSchema, signInFormSchema } from "@/features/auth/schemas";
import type { Photo } from "@/features/photos/types";
import { REGIONS } from "@/hooks/useRegionOptions";

export const editProfileFormSchema = z.object({
  avatar: z.custom<Photo>().nullable(),
  nickname: nicknameSchema,
  region: z.enum(REGIONS).nullable(),
});
export const passwordFormSchema = signInFormSchema.pick({ password: true });
export const changePasswordFormSchema = passwordFormSchema.extend({
  newPassword: newPasswordSchema,
});
