from hairpin.rides.points import convert_to_points
from tests.community.factories import build_post_body, create_post
from tests.rides.factories import upload_ride
from tests.sharing.tracks import build_path, build_track


def upload_path(rider, *waypoints_m):
    """Returns the id of a ride at 50 m/s through the waypoints, by default 10 km east."""
    track = build_track(build_path(*(waypoints_m or [(0, 0), (10_000, 0)]), step_m=50))
    points = [point.model_dump(mode="json") for point in convert_to_points(track)]
    return upload_ride(rider, points=points)


def post_share(rider, ride_id, **overrides):
    return rider.client.post("/posts", json=build_post_body(rideId=ride_id, **overrides))


def share_route(rider, ride_id):
    """Returns the new post's id."""
    return create_post(rider, rideId=ride_id, showRoute=True)


def fetch_route(client, post_id):
    return client.get(f"/posts/{post_id}/route").raise_for_status().json()["route"]


def fetch_preview(rider, ride_id):
    return rider.client.get(f"/rides/{ride_id}/share/preview").raise_for_status().json()


def fetch_status(rider, ride_id):
    return rider.client.get(f"/rides/{ride_id}/share").raise_for_status().json()
