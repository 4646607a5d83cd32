import { useState, type ReactElement } from "react";

import { API_URL } from "./apiUrl";
import { DeviceControls } from "./controls/DeviceControls";
import { LocationControls } from "./controls/LocationControls";
import { MessageInbox } from "./controls/MessageInbox";
import { PhotoControls } from "./controls/PhotoControls";
import { FakeWidget } from "./FakeWidget";

export function Workbench(): ReactElement {
  const [launchCount, setLaunchCount] = useState(0);
  const [isRunning, setIsRunning] = useState(true);

  function restartApp(): void {
    setLaunchCount(launchCount + 1);
    setIsRunning(true);
  }

  return (
    <main className="workbench">
      <div className="phone">
        <div className="status-bar">9:41</div>
        {isRunning ? (
          <iframe key={launchCount} title="Hairpin" src={`/?phone&api=${API_URL}`} />
        ) : (
          <p className="not-running">The app is closed. Tap the widget, or restart it.</p>
        )}
        <div className="home-bar" />
      </div>
      <aside className="controls">
        <h1>Hairpin preview</h1>
        <DeviceControls onRestart={restartApp} />
        <section>
          <h2>Home screen widget</h2>
          <FakeWidget onOpen={() => setIsRunning(true)} />
          <button disabled={!isRunning} onClick={() => setIsRunning(false)}>
            Quit the app
          </button>
        </section>
        <LocationControls />
        <PhotoControls />
        <MessageInbox />
      </aside>
    </main>
  );
}
