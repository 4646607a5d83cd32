import { useTranslation } from "react-i18next";

import { POST_CATEGORIES, type PostCategory } from "./types";

export function useCategoryOptions(): { value: PostCategory; label: string }[] {
  const { t } = useTranslation();
  return POST_CATEGORIES.map((value) => ({ value, label: t(`community.categories.${value}`) }));
}
