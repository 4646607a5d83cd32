EMAIL = "rider@example.com"
PASSWORD = "correct horse"


def post_sign_up(client, **overrides):
    body = {"email": EMAIL, "password": PASSWORD, "nickname": "바람돌이", "acceptsTerms": True}
    return client.post("/auth/register", json=body | overrides)


def post_sign_in(client, **overrides):
    return client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD} | overrides)


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
