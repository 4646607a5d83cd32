import { useIsFocused } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useRef } from "react";

import { useApi } from "@/api/ApiContext";
import { readData } from "@/api/client";
import { useIsAppActive } from "@/hooks/useIsAppActive";

import { crewKeys } from "../crewKeys";
import type { MyCrew } from "../types";

const SAVE_DELAY_MS = 2_000;

/** Marks the messages up to `seq` as read while the board is in front of the rider. */
export function useReadPosition(id: string, seq: number): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();
  const isVisible = useIsFocused() && isAppActive;
  const unsavedSeq = useRef(0);

  const savePosition = useCallback(() => {
    const body = { seq: unsavedSeq.current };
    if (body.seq === 0) return;
    unsavedSeq.current = 0;
    queryClient.setQueryData<MyCrew[]>(crewKeys.mine, (crews) =>
      crews?.map((crew) => (crew.id === id ? { ...crew, unreadCount: 0 } : crew)),
    );
    readData(api.PUT("/crews/{id}/read-position", { params: { path: { id } }, body })).then(
      () => queryClient.invalidateQueries({ queryKey: crewKeys.mine }),
      // The next visit saves the position again.
      () => undefined,
    );
  }, [api, queryClient, id]);

  useEffect(() => {
    if (!isVisible) return;
    unsavedSeq.current = seq;
    const timer = setTimeout(savePosition, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible, seq, savePosition]);

  useEffect(() => savePosition, [isVisible, savePosition]);
}
