import type { ReactElement } from "react";
import { useStore } from "zustand";

import { type LocationSettings, locationStore } from "../device/location/stores";

const SKIP_DISTANCE_M = 300;

interface SettingSelectProps<Name extends keyof LocationSettings> {
  label: string;
  name: Name;
  options: Record<string, LocationSettings[Name]>;
}

function SettingSelect<Name extends keyof LocationSettings>({
  label,
  name,
  options,
}: SettingSelectProps<Name>): ReactElement {
  const value = useStore(locationStore, (settings) => settings[name]);
  const texts = Object.keys(options);

  return (
    <label>
      {label}
      <select
        value={texts.find((text) => options[text] === value)}
        onChange={(event) => locationStore.setState({ [name]: options[event.target.value] })}
      >
        {texts.map((text) => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </label>
  );
}

export function LocationControls(): ReactElement {
  const { skippedM } = useStore(locationStore);

  return (
    <section>
      <h2>Location</h2>
      <SettingSelect
        label="Access"
        name="access"
        options={{
          Allowed: "granted",
          Denied: "denied",
          Approximate: "approximate",
          "Switched off": "off",
        }}
      />
      <SettingSelect
        label="Route"
        name="movement"
        options={{ "Mountain road": "ride", Walk: "walk", Parked: "parked" }}
      />
      <SettingSelect
        label="Playback speed"
        name="playbackRate"
        options={{ "1×": 1, "5×": 5, "20×": 20, "60×": 60 }}
      />
      <SettingSelect
        label="Signal"
        name="signal"
        options={{ Good: "good", Weak: "weak", Tunnel: "tunnel" }}
      />
      <SettingSelect
        label="Updates during a restart"
        name="stopsOnRestart"
        options={{ Continue: false, "Stop for 3 min": true }}
      />
      <button onClick={() => locationStore.setState({ skippedM: skippedM + SKIP_DISTANCE_M })}>
        Move {SKIP_DISTANCE_M} m along the road
      </button>
    </section>
  );
}
