import type { Services } from "@/services/Services";

import { deleteUnusedPhotos } from "./localPhotos";
import { recoverInterruptedPick } from "./picker/interruptedPick";

/** Runs at launch. A failure is reported and does not stop the app. */
export async function preparePhotoStorage(services: Services): Promise<void> {
  await deleteUnusedPhotos(services.database, Date.now()).catch(services.reportError);
  await recoverInterruptedPick(services).catch(services.reportError);
}
