from app.main import create_app
from dev.identity import CLIENT_ID
from tests.support.servers import serve_app


def test_page_offers_google_sign_in_with_the_configured_client(client):
    assert f'data-client-id="{CLIENT_ID}"' in client.get("/delete-backup").text


def test_page_without_google_only_describes_deletion_in_the_app(settings):
    with serve_app(create_app(settings.model_copy(update={"google_client_id": None}))) as client:
        page = client.get("/delete-backup").text

    assert "アプリから削除する" in page
    assert "accounts.google.com" not in page
