import pytest

from test.support.app_factory import create_sibling_app

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINT = ":".join(["AB"] * 32)


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_file_is_absent_without_its_settings(app, path):
    assert app.test_client().get(path).status_code == 404


def test_apple_file_names_the_app_and_its_paths(runtime):
    with create_sibling_app(runtime, apple_app_id="ABCDE12345.app.stillin.mobile") as app:
        response = app.test_client().get(APPLE_PATH)

    assert response.json["applinks"]["details"] == [
        {
            "appIDs": ["ABCDE12345.app.stillin.mobile"],
            "components": [{"/": "/join/*"}, {"/": "/claim/*"}, {"/": "/games/*"}],
        }
    ]


def test_android_file_names_the_package_and_its_certificates(runtime):
    with create_sibling_app(runtime, android_certificate_fingerprints=FINGERPRINT) as app:
        response = app.test_client().get(ANDROID_PATH)

    assert response.json == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.stillin.mobile",
                "sha256_cert_fingerprints": [FINGERPRINT],
            },
        }
    ]
