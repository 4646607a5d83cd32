import { readData, type ApiClient, type Schemas } from "@/api/client";

/**
 * Encodes the form as bytes, because no FormData file part works everywhere: React Native's Blob
 * cannot hold bytes, and a browser refuses the `{bytes()}` part that Expo's fetch accepts.
 */
function encodeForm(boundary: string, photoId: string, jpeg: Uint8Array): Uint8Array {
  const encoder = new TextEncoder();
  const head = encoder.encode(
    [
      `--${boundary}`,
      'Content-Disposition: form-data; name="id"',
      "",
      photoId,
      `--${boundary}`,
      'Content-Disposition: form-data; name="file"; filename="photo.jpg"',
      "Content-Type: image/jpeg",
      "",
      "",
    ].join("\r\n"),
  );
  const tail = encoder.encode(`\r\n--${boundary}--\r\n`);
  const form = new Uint8Array(head.length + jpeg.length + tail.length);
  form.set(head);
  form.set(jpeg, head.length);
  form.set(tail, head.length + jpeg.length);
  return form;
}

export function sendPhoto(
  api: ApiClient,
  photoId: string,
  jpeg: Uint8Array,
  signal?: AbortSignal,
): Promise<Schemas["UploadedPhotoResponse"]> {
  // The id is random and newer than the JPEG, so the JPEG cannot contain it.
  const boundary = `photo-${photoId}`;
  return readData(
    api.POST("/photos", {
      body: { id: photoId, file: "photo.jpg" },
      bodySerializer: () => encodeForm(boundary, photoId, jpeg),
      headers: { "Content-Type": `multipart/form-data; boundary=${boundary}` },
      signal,
    }),
  );
}
