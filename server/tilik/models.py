"""Imports every table, so that `metadata` is complete."""

from sqlmodel import SQLModel

import tilik.accounts.models
import tilik.alerts.models
import tilik.cameras.models
import tilik.comments.models
import tilik.follows.models
import tilik.history.models
import tilik.imports.models
import tilik.jobs.models
import tilik.media.models
import tilik.projects.models
import tilik.push.models
import tilik.rate_limits.models
import tilik.reports.models
import tilik.revisions
import tilik.social.models  # noqa: F401

metadata = SQLModel.metadata
