import { useState, type ReactElement } from "react";

import { API_URL } from "./apiUrl";
import { DeviceControls } from "./controls/DeviceControls";
import { LocationControls } from "./controls/LocationControls";
import { MessageInbox } from "./controls/MessageInbox";
import { PhotoControls } from "./controls/PhotoControls";

export function Workbench(): ReactElement {
  const [launchCount, setLaunchCount] = useState(0);

  return (
    <main className="workbench">
      <div className="phone">
        <div className="status-bar">9:41</div>
        <iframe key={launchCount} title="Hairpin" src={`/?phone&api=${API_URL}`} />
        <div className="home-bar" />
      </div>
      <aside className="controls">
        <h1>Hairpin preview</h1>
        <DeviceControls onRestart={() => setLaunchCount(launchCount + 1)} />
        <LocationControls />
        <PhotoControls />
        <MessageInbox />
      </aside>
    </main>
  );
}
