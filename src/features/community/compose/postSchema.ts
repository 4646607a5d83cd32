import { z } from "zod/v3";

import { LIMITS } from "@/api/generated/limits";
import type { Photo } from "@/features/photos/types";
import { createTextSchema } from "@/utils/createTextSchema";

import { POST_CATEGORIES } from "../types";

export const POST_DRAFT_KEY = "postDraft";

export const postSchema = z.object({
  category: z.enum(POST_CATEGORIES),
  title: createTextSchema({ min: 1, max: LIMITS.MAX_POST_TITLE_LENGTH }),
  body: createTextSchema({ max: LIMITS.MAX_POST_BODY_LENGTH }),
  photos: z.array(z.custom<Photo>()),
});

export type PostFormValues = z.infer<typeof postSchema>;

export function isBlank({ title, body, photos }: PostFormValues): boolean {
  return title.trim() === "" && body.trim() === "" && photos.length === 0;
}
