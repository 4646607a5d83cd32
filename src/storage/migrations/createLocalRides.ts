export const CREATE_LOCAL_RIDES = `
  CREATE TABLE local_rides (
    id TEXT PRIMARY KEY,
    owner_id TEXT NOT NULL,
    vehicle_id TEXT NOT NULL,
    vehicle_name TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished')),
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER,
    distance_m REAL NOT NULL,
    moving_seconds INTEGER NOT NULL,
    max_speed_kmh REAL NOT NULL,
    point_count INTEGER NOT NULL,
    -- JSON state of the ride rules while the ride is active.
    checkpoint TEXT
  );
  CREATE INDEX local_rides_by_owner ON local_rides (owner_id, started_at_ms);
  CREATE UNIQUE INDEX local_rides_one_active ON local_rides (owner_id) WHERE state != 'finished';

  CREATE TABLE local_ride_points (
    ride_id TEXT NOT NULL REFERENCES local_rides (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracy_m REAL,
    time_ms INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    speed_mps REAL,
    altitude_m REAL,
    PRIMARY KEY (ride_id, seq)
  ) WITHOUT ROWID;
`;
