/** A `crew:changed` event invalidates `joined`, which leaves searches and boards alone. */
export const crewKeys = {
  joined: ["crews"] as const,
  mine: ["crews", "mine"] as const,
  detail: (crewId: string) => ["crews", "detail", crewId] as const,
  members: (crewId: string) => ["crews", "members", crewId] as const,
  removals: (crewId: string) => ["crews", "removals", crewId] as const,
  schedules: (crewId: string, period: string) => ["crews", "schedules", crewId, period] as const,
  schedule: (scheduleId: string) => ["crews", "schedule", scheduleId] as const,
  searches: ["crewSearches"] as const,
  board: (crewId: string) => ["crewBoards", crewId] as const,
};
