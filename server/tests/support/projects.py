def create_project_body(**overrides):
    """A published project on a linear 2027 schedule, on track on 1 July (49.73% planned)."""
    return {
        "name": "Penggantian Jembatan Kali Garang",
        "category": "bridge",
        "contractor": "CV Contoh Satu",
        "lat": -7.0512,
        "lng": 110.4381,
        "address": "Jalan Contoh 1",
        "start_date": "2027-01-01",
        "end_date": "2027-12-31",
        "budget_ceiling": 5_000_000_000,
        "contract_value": 4_000_000_000,
        "disbursed": 1_000_000_000,
        "actual_pct": 50,
        "published": True,
    } | overrides
