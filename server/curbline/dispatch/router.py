"""The API that a tenant's back office calls."""

from fastapi import APIRouter

from curbline.dispatch import (
    assignments_router,
    drivers_router,
    events_router,
    locations_router,
    media_router,
    orders_router,
    pdf_router,
)

router = APIRouter()
router.include_router(drivers_router.router)
router.include_router(orders_router.router)
router.include_router(assignments_router.router)
router.include_router(media_router.router)
router.include_router(pdf_router.router)
router.include_router(locations_router.router)
router.include_router(events_router.router)
