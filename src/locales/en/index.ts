import { mergeFiles } from "../mergeFiles";
import auth from "./auth.json";
import catalog from "./catalog.json";
import common from "./common.json";
import community from "./community.json";
import crews from "./crews.json";
import errors from "./errors.json";
import dataExports from "./exports.json";
import garage from "./garage.json";
import home from "./home.json";
import maintenance from "./maintenance.json";
import market from "./market.json";
import moderation from "./moderation.json";
import photos from "./photos.json";
import profile from "./profile.json";
import recording from "./recording.json";
import rides from "./rides.json";
import sharing from "./sharing.json";
import statistics from "./statistics.json";
import uploads from "./uploads.json";
import widget from "./widget.json";

export const en = mergeFiles(errors, {
  auth,
  catalog,
  common,
  community,
  crews,
  exports: dataExports,
  garage,
  home,
  maintenance,
  market,
  moderation,
  photos,
  profile,
  recording,
  rides,
  sharing,
  statistics,
  uploads,
  widget,
});
