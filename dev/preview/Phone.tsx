import { useEffect, useState, type ReactElement } from "react";
import { App } from "@/App";
import type { Services } from "@/services/Services";

import { createPreviewServices } from "./device/createPreviewServices";

export function Phone(): ReactElement | null {
  const [services, setServices] = useState<Services>();

  useEffect(() => {
    void createPreviewServices().then(setServices);
  }, []);

  return services ? <App services={services} /> : null;
}
