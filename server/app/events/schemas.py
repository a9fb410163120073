from enum import StrEnum

from pydantic import Field

from app.schemas import ApiModel


class EventKind(StrEnum):
    SCREEN_VIEW = "screenView"
    CRASH = "crash"


class ScreenName(StrEnum):
    EXPLORE = "explore"
    RECORDS = "records"
    SETTINGS = "settings"
    SEARCH = "search"
    NATIONAL_MAP = "nationalMap"
    REGION_MAP = "regionMap"
    SHRINE = "shrine"
    INNER_SHRINE_LIST = "innerShrineList"
    INNER_SHRINE = "innerShrine"
    VISIT_EDITOR = "visitEditor"
    BULK_ENTRY = "bulkEntry"
    WANTED_LIST = "wantedList"
    BACKUP = "backup"
    EXPORT = "export"
    IMPORT = "import"
    PRIVACY = "privacy"
    DATA_SOURCES = "dataSources"
    PHOTO_VIEWER = "photoViewer"
    NOT_FOUND = "notFound"


class AnalyticsEvent(ApiModel):
    kind: EventKind
    screen: ScreenName
    count: int = Field(ge=1, le=1000, strict=True)


class EventBatch(ApiModel):
    events: list[AnalyticsEvent] = Field(min_length=1, max_length=50)
