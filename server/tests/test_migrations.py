import io

from alembic import command

from dev import databases


def test_migrations_match_the_models(database_url):
    config = databases.create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"
