/** `npm run dev` sets the variable. The tests pass `?api=`, because their server's port varies. */
export const API_URL =
  new URLSearchParams(location.search).get("api") ?? process.env.EXPO_PUBLIC_API_URL ?? "";
