from tests.photos.factories import upload_photo
from tests.rides.factories import build_points, post_points, start_ride

PHONE_NUMBER = "01098765432"
CODE = "918273"
LATITUDE = 37.5123456


def test_log_holds_no_token_code_phone_number_or_coordinate(create_remote_rider, mysql, log_path):
    rider = create_remote_rider()
    ride_id = start_ride(rider)
    points = build_points([0], lat=LATITUDE)
    photo_url = upload_photo(rider)["url"]
    export_url = rider.client.post("/exports/account", json={"timeZone": "UTC"}).json()["url"]

    def send_requests():
        client = rider.client
        client.post("/auth/phone/code", json={"phoneNumber": PHONE_NUMBER})
        client.post("/auth/phone/login", json={"phoneNumber": PHONE_NUMBER, "code": CODE})
        client.post("/auth/refresh", json={"refreshToken": rider.refresh_token})
        post_points(rider, ride_id, points)
        post_points(rider, ride_id, [points[0] | {"seq": "invalid"}])
        client.get(photo_url)
        client.get(export_url)

    send_requests()
    # Failures log the most, so the same requests are repeated without a database.
    mysql.kill()
    send_requests()
    mysql.start()

    log = log_path.read_text()
    secrets = [rider.access_token, rider.refresh_token, PHONE_NUMBER[1:], CODE, str(LATITUDE)]
    secrets += [url.rpartition("=")[2] for url in (photo_url, export_url)]
    assert "/auth/phone/login" in log
    assert [secret for secret in secrets if secret in log] == []
