import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";

import { ApiContext } from "@/api/ApiContext";
import { CompareContext } from "@/features/catalog/compare/CompareContext";
import { CrewChatContext } from "@/features/crews/CrewChatContext";
import { RecorderContext } from "@/features/recording/RecorderContext";
import { RideCacheContext } from "@/features/rides/RideCacheContext";
import { UploadQueueContext } from "@/features/uploads/UploadQueueContext";
import { ServicesContext } from "@/services/ServicesContext";

import type { Runtime } from "./createRuntime";

interface Props {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: Props): ReactElement {
  return (
    <ServicesContext value={runtime.services}>
      <ApiContext value={runtime.connection}>
        <QueryClientProvider client={runtime.queryClient}>
          <UploadQueueContext value={runtime.uploadQueue}>
            <RecorderContext value={runtime.recorder}>
              <CompareContext value={runtime.compareStore}>
                <CrewChatContext value={runtime.crewChat}>
                  <RideCacheContext value={runtime.rideCache}>{children}</RideCacheContext>
                </CrewChatContext>
              </CompareContext>
            </RecorderContext>
          </UploadQueueContext>
        </QueryClientProvider>
      </ApiContext>
    </ServicesContext>
  );
}
