import type { ReactElement } from "react";
import { useStore } from "zustand";

import { browserStore } from "../device/browser";
import { storageStore } from "../device/database";
import { networkStore } from "../device/network";

export function DeviceControls({ onRestart }: { onRestart(): void }): ReactElement {
  const { isOffline } = useStore(networkStore);
  const { isFull } = useStore(storageStore);
  const { url } = useStore(browserStore);

  return (
    <section>
      <h2>Phone</h2>
      <label>
        Offline
        <input
          type="checkbox"
          checked={isOffline}
          onChange={(event) => networkStore.setState({ isOffline: event.target.checked })}
        />
      </label>
      <label>
        Storage full
        <input
          type="checkbox"
          checked={isFull}
          onChange={(event) => storageStore.setState({ isFull: event.target.checked })}
        />
      </label>
      <button onClick={onRestart}>Restart the app</button>
      {url && (
        <a href={url} target="_blank" rel="noreferrer">
          The app opened {new URL(url).host}
        </a>
      )}
    </section>
  );
}
