from pathlib import Path


def get_media_path(media_directory: Path, remote_key: str) -> Path:
    return media_directory / remote_key[:2] / remote_key
