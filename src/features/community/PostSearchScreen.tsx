import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/generated/limits";
import { EmptyView } from "@/components/EmptyView";
import { Screen } from "@/components/Screen";
import { SearchInput } from "@/components/SearchInput";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { createTextSchema } from "@/utils/createTextSchema";

import { PostSearchResults } from "./PostSearchResults";

const SEARCH_DELAY_MS = 400;
const searchTextSchema = createTextSchema({ min: 1, max: LIMITS.MAX_POST_SEARCH_LENGTH });

export function PostSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState("");
  const text = useDebouncedValue(input.trim(), SEARCH_DELAY_MS);
  const isValid = searchTextSchema.safeParse(text).success;

  return (
    <Screen
      title={t("community.search.title")}
      scrollable={false}
      padded={!isValid}
      header={
        <SearchInput
          autoFocus
          placeholder={t("community.search.placeholder")}
          value={input}
          onChangeText={setInput}
        />
      }
    >
      {isValid ? (
        <PostSearchResults text={text} />
      ) : (
        <EmptyView
          icon="magnify"
          title={t(text ? "community.search.tooLongTitle" : "community.search.introTitle")}
          message={
            text
              ? t("community.search.tooLongMessage", { max: LIMITS.MAX_POST_SEARCH_LENGTH })
              : t("community.search.introMessage")
          }
        />
      )}
    </Screen>
  );
}
