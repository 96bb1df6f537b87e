from alembic.config import Config

from curbline.core.settings import DatabaseSettings


def build_alembic_config(settings: DatabaseSettings) -> Config:
    """Configure Alembic without pyproject.toml, which an installed package does not have."""
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "curbline:migrations")
    return config
