import type { Schemas } from "@/api/client";
import type { UploadItem } from "@/features/uploads/uploadItems";

export type PhotoSize = Schemas["PhotoSize"];
export type ServerPhoto = Schemas["PhotoResponse"];

/** One of the rider's own photos, read from the phone's database or else looked up by its id. */
export type PhotoReference = Pick<ServerPhoto, "id" | "width" | "height">;

/** Plain JSON, so that a draft or an upload item can hold it. */
export type Photo = ServerPhoto | PhotoReference;

/** The payload of every upload item that sends a photo. */
export interface PhotoPayload {
  photo: Photo;
}

export interface PhotoEntry {
  photo: Photo;
  /** Absent once the server has the photo. */
  upload?: UploadItem<PhotoPayload>;
}

export function isServerPhoto(photo: Photo): photo is ServerPhoto {
  return "url" in photo;
}
