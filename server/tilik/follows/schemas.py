from uuid import UUID

from tilik.pagination import Page


class FollowedProjectIds(Page[UUID]):
    pass
