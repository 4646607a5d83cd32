import { readData, type Schemas } from "@/api/client";
import { openSocket } from "@/native/socket";

import type { Phone } from "./Phone";
import type { Rider } from "./riders";

const DAY_MS = 86_400_000;

export async function createCrew(
  leader: Rider,
  members: Rider[] = [],
  fields: Partial<Schemas["CrewFields"]> = {},
): Promise<Schemas["CrewResponse"]> {
  const crew = await readData(
    leader.api.POST("/crews", {
      body: {
        name: `Tourers ${leader.credentials.accountId.slice(0, 8)}`,
        region: "seoul",
        style: "touring",
        description: "Saturday rides along the river.",
        ...fields,
      },
    }),
  );
  for (const { api } of members) {
    await readData(api.PUT("/crews/{id}/membership", { params: { path: { id: crew.id } } }));
  }
  return crew;
}

export function createSchedule(
  leader: Rider,
  crewId: string,
  fields: Partial<Schemas["ScheduleFields"]> = {},
): Promise<Schemas["ScheduleDetailResponse"]> {
  return readData(
    leader.api.POST("/crews/{id}/schedules", {
      params: { path: { id: crewId } },
      body: {
        title: "Lake loop",
        startsAt: new Date(Date.now() + 3 * DAY_MS).toISOString(),
        meetPoint: "Yangpyeong rest stop",
        note: "",
        ...fields,
      },
    }),
  );
}

/** Sends the texts over a socket of its own, and returns the acknowledgements. */
export async function sendMessages(
  rider: Rider,
  crewId: string,
  texts: string[],
): Promise<unknown[]> {
  let socket!: ReturnType<typeof openSocket>;
  await new Promise<void>((onOpen, onClose) => {
    const listener = { onOpen, onClose, onEvent: () => undefined };
    socket = openSocket(process.env.E2E_API_URL ?? "", rider.credentials.accessToken, listener);
  });
  const results = await Promise.all(
    texts.map((text) => socket.emit("message:send", { crewId, text })),
  );
  socket.close();
  return results;
}

/** Launches the app and opens one of the rider's crews. */
export async function openCrew(phone: Phone, rider: Rider, crewName: string): Promise<void> {
  await phone.launch(rider);
  await phone.openTab(/^(Crews|크루)$/);
  await phone.pressButton(new RegExp(`^${crewName}`));
}
