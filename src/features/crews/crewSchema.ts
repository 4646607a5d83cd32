import { z } from "zod/v3";

import { LIMITS } from "@/api/generated/limits";
import { REGIONS } from "@/hooks/useRegionOptions";
import { createTextSchema } from "@/utils/createTextSchema";

import { CREW_STYLES } from "./crewStyles";

export const crewSchema = z.object({
  name: createTextSchema({ min: 1, max: LIMITS.MAX_CREW_NAME_LENGTH }),
  region: z.enum(REGIONS, { message: "crews.choose" }),
  style: z.enum(CREW_STYLES, { message: "crews.choose" }),
  description: createTextSchema({ max: LIMITS.MAX_CREW_DESCRIPTION_LENGTH }),
});
