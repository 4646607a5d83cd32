from tests.accounts.requests import PASSWORD

NICKNAME = "떠나는라이더"
PHONE_NUMBER = "+821012345678"


def put_profile(rider, **overrides):
    body = {"nickname": NICKNAME, "region": None, "avatarPhotoId": None}
    return rider.client.put("/me", json=body | overrides)


def post_deletion(rider, **overrides):
    body = {"password": PASSWORD, "deletesPosts": False}
    return rider.client.post("/me/deletion", json=body | overrides)


def delete_account(rider, **overrides):
    post_deletion(rider, **overrides).raise_for_status()


def is_deleted(client, rider):
    return client.get(f"/accounts/{rider.id}/status").raise_for_status().json()["isDeleted"]


def list_media_files(settings):
    return {path for path in settings.media_directory.rglob("*") if path.is_file()}
