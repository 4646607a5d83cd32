import type { QueryKey } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";

import type { ServerPhoto } from "../types";

export interface PhotoListRequest {
  api: ApiClient;
  parentId: string;
  signal: AbortSignal;
}

/** A domain's photo list that is edited one photo at a time, through the upload queue. */
export interface PhotoList {
  /** Stored in the kinds of its upload items, so it must never change. */
  name: string;
  maxCount: number;
  fetchPhotos(request: PhotoListRequest): Promise<ServerPhoto[]>;
  /** Must be idempotent. Resolves to the whole list. */
  addPhoto(request: PhotoListRequest, photoId: string): Promise<ServerPhoto[]>;
  /** Must be idempotent. */
  removePhoto(request: PhotoListRequest, photoId: string): Promise<unknown>;
  /** Other queries that a change of the list affects. */
  dependentKeys?: readonly QueryKey[];
}

export interface RemovalPayload {
  photoId: string;
}

/** The subject of both kinds is the parent's id. */
export function getItemKinds({ name }: PhotoList): { addition: string; removal: string } {
  return { addition: `photo.${name}.addition`, removal: `photo.${name}.removal` };
}
