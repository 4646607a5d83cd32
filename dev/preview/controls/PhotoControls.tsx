import type { ReactElement } from "react";
import { useStore } from "zustand";

import { photoStore } from "../device/photos";

export function PhotoControls(): ReactElement {
  const { isCameraDenied, usesFileChooser } = useStore(photoStore);

  return (
    <section>
      <h2>Photos</h2>
      <label>
        Deny the camera
        <input
          type="checkbox"
          checked={isCameraDenied}
          onChange={(event) => photoStore.setState({ isCameraDenied: event.target.checked })}
        />
      </label>
      <label>
        Gallery opens my files
        <input
          type="checkbox"
          checked={usesFileChooser}
          onChange={(event) => photoStore.setState({ usesFileChooser: event.target.checked })}
        />
      </label>
    </section>
  );
}
