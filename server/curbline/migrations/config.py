from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy.orm import Session

from curbline.core.settings import DatabaseSettings


def build_alembic_config(settings: DatabaseSettings) -> Config:
    """Configure Alembic without pyproject.toml, which an installed package does not have."""
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "curbline:migrations")
    return config


def is_schema_current(session: Session, settings: DatabaseSettings) -> bool:
    head_revision = ScriptDirectory.from_config(build_alembic_config(settings)).get_current_head()
    return MigrationContext.configure(session.connection()).get_current_revision() == head_revision
