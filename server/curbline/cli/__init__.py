from curbline.cli.main import app

__all__ = ["app"]
