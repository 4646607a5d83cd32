def post_link(rider, path="/exports/account", **fields):
    return rider.client.post(path, json={"timeZone": "Asia/Seoul"} | fields)


def create_link(rider, path="/exports/account", **fields):
    return post_link(rider, path, **fields).raise_for_status().json()["url"]


def download_ride(rider, client, ride_id):
    return client.get(create_link(rider, f"/exports/rides/{ride_id}")).raise_for_status()
