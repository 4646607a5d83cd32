import { z } from "zod/v3";

import { LIMITS } from "@/api/generated/limits";
import { createTextSchema } from "@/utils/createTextSchema";

// The server checks the syntax of e-mail addresses and phone numbers.
const email = createTextSchema({ min: 1, max: LIMITS.MAX_EMAIL_LENGTH });
const phoneNumber = createTextSchema({ min: 1, max: LIMITS.MAX_PHONE_NUMBER_LENGTH });
const password = createTextSchema({ min: 1, max: LIMITS.MAX_PASSWORD_LENGTH }, z.string());

export const nicknameSchema = createTextSchema({
  min: LIMITS.MIN_NICKNAME_LENGTH,
  max: LIMITS.MAX_NICKNAME_LENGTH,
});
export const newPasswordSchema = createTextSchema(
  { min: LIMITS.MIN_PASSWORD_LENGTH, max: LIMITS.MAX_PASSWORD_LENGTH },
  z.string(),
);
/** Keeps only the digits, so that a pasted "123 456" is accepted. */
export const codeSchema = z
  .string()
  .transform((text) => text.replace(/\D/g, ""))
  .refine((digits) => digits.length === LIMITS.VERIFICATION_CODE_LENGTH, "incomplete_code");

export const profileFormSchema = z.object({
  nickname: nicknameSchema,
  acceptsTerms: z
    .boolean()
    .refine((isAccepted): isAccepted is true => isAccepted, "terms_required"),
});
export const signUpFormSchema = z.object({
  email,
  password: newPasswordSchema,
  ...profileFormSchema.shape,
});
export const signInFormSchema = z.object({ email, password });
export const phoneNumberFormSchema = z.object({ phoneNumber });
export const codeFormSchema = z.object({ code: codeSchema });
export const emailFormSchema = z.object({ email });
export const passwordResetFormSchema = z.object({
  code: codeSchema,
  newPassword: newPasswordSchema,
});
