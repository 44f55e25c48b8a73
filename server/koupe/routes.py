"""The routers that are served under `/v1`."""

from koupe.app_support.router import router as app_support_router
from koupe.appointments.router import router as appointments_router
from koupe.auth.router import router as auth_router
from koupe.bookings.router import router as bookings_router
from koupe.calendars.router import router as calendars_router
from koupe.conversations.router import router as conversations_router
from koupe.desk.router import router as desk_router
from koupe.disputes.router import router as disputes_router
from koupe.favourites.router import router as favourites_router
from koupe.file_access.router import pages_router
from koupe.file_access.router import router as file_access_router
from koupe.moderation.router import router as moderation_router
from koupe.notifications.router import router as notifications_router
from koupe.offers.router import router as offers_router
from koupe.places.router import router as places_router
from koupe.privacy.router import router as privacy_router
from koupe.professionals.router import router as professionals_router
from koupe.requests.router import router as requests_router
from koupe.reschedules.router import router as reschedules_router
from koupe.reviews.router import router as reviews_router
from koupe.schedules.router import router as schedules_router
from koupe.statistics.router import router as statistics_router
from koupe.uploads.router import router as uploads_router
from koupe.users.router import router as users_router

API_ROUTERS = [
    privacy_router,
    app_support_router,
    appointments_router,
    auth_router,
    bookings_router,
    calendars_router,
    conversations_router,
    desk_router,
    disputes_router,
    favourites_router,
    file_access_router,
    pages_router,
    moderation_router,
    notifications_router,
    offers_router,
    places_router,
    professionals_router,
    requests_router,
    reschedules_router,
    reviews_router,
    statistics_router,
    schedules_router,
    uploads_router,
    users_router,
]
