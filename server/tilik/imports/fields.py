"""The fields that a sheet's columns can supply."""

from enum import StrEnum


class ImportField(StrEnum):
    NAME = "name"
    CATEGORY = "category"
    CONTRACTOR = "contractor"
    CONTRACT_NUMBER = "contract_number"
    BUDGET_YEAR = "budget_year"
    FUNDING_SOURCE = "funding_source"
    BUDGET_CEILING = "budget_ceiling"
    CONTRACT_VALUE = "contract_value"
    DISBURSED = "disbursed"
    START_DATE = "start_date"
    END_DATE = "end_date"
    DURATION_DAYS = "duration_days"
    ACTUAL_PCT = "actual_pct"
    PHYSICAL_NOTE = "physical_note"
    COMPLETION_DATE = "completion_date"
    DISTRICT = "district"
    VILLAGE = "village"
    ADDRESS = "address"
    COORDINATES = "coordinates"
    LAT = "lat"
    LNG = "lng"
    DESCRIPTION = "description"


MONEY_FIELDS = frozenset(
    {ImportField.BUDGET_CEILING, ImportField.CONTRACT_VALUE, ImportField.DISBURSED}
)
DATE_FIELDS = frozenset({ImportField.START_DATE, ImportField.END_DATE, ImportField.COMPLETION_DATE})
