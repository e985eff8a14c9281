"""The status that each kind of user gets from each route.

Columns: viewer, owner (a citizen), another citizen, assigned supervisor, unassigned supervisor,
admin. A 422 for everyone marks a public route whose valid request needs a sign-in provider.
"""

PUBLISHED_TABLE = """
    GET /health                            200 200 200 200 200 200
    HEAD /health                           200 200 200 200 200 200
    GET /ready                             200 200 200 200 200 200
    GET /legal/{page}                      200 200 200 200 200 200
    GET /geo/region                        200 200 200 200 200 200
    GET /geo/search                        200 200 200 200 200 200
    GET /geo/reverse                       200 200 200 200 200 200
    GET /geo/villages                      200 200 200 200 200 200
    GET /geo/base-map                      200 200 200 200 200 200
    GET /auth/providers                    200 200 200 200 200 200
    GET /auth/callback                     422 422 422 422 422 422
    POST /auth/callback                    422 422 422 422 422 422
    POST /auth/social                      422 422 422 422 422 422
    POST /auth/login                       401 401 401 401 401 401
    POST /auth/logout                      401 204 204 204 204 204
    GET /account                           401 200 200 200 200 200
    PUT /account/password                  401 403 403 422 422 422
    DELETE /account                        401 204 204 204 204 204
    POST /devices                          401 204 204 204 204 204
    GET /staff                             401 403 403 403 403 200
    POST /staff                            401 403 403 403 403 201
    PATCH /staff/{staff_id}                401 403 403 403 403 200
    POST /staff/{staff_id}/password-reset  401 403 403 403 403 200
    GET /projects                          200 200 200 200 200 200
    POST /projects                         401 403 403 403 403 201
    GET /projects/{project_id}             200 200 200 200 200 200
    PATCH /projects/{project_id}           401 403 403 200 403 200
    DELETE /projects/{project_id}          401 403 403 403 403 204
    POST /projects/{project_id}/updates    401 403 403 201 403 201
    GET /audit-log                         401 403 403 403 403 200
    POST /media                            401 403 403 201 403 201
    DELETE /media/{media_id}               401 403 403 204 403 204
    GET /files/{key}                       200 200 200 200 200 200
    HEAD /files/{key}                      200 200 200 200 200 200
    POST /projects/{project_id}/cameras    401 403 403 403 403 201
    PATCH /cameras/{camera_id}             401 403 403 403 403 200
    DELETE /cameras/{camera_id}            401 403 403 403 403 204
    GET /projects/{project_id}/comments    200 200 200 200 200 200
    POST /projects/{project_id}/comments   401 201 201 403 403 403
    GET /comments                          401 403 403 403 403 200
    PATCH /comments/{comment_id}           401 403 403 403 403 200
    DELETE /comments/{comment_id}          401 204 403 403 403 403
    PUT /comments/{comment_id}/flag        401 403 204 403 403 403
    GET /blocked-authors                   401 200 200 403 403 403
    PUT /blocked-authors/{author_id}       401 403 204 403 403 403
    DELETE /blocked-authors/{author_id}    401 204 204 403 403 403
    GET /follows                           401 200 200 403 403 403
    PUT /follows/{project_id}              401 204 204 403 403 403
    DELETE /follows/{project_id}           401 204 204 403 403 403
    POST /report-photos                    401 201 201 403 403 403
    GET /reports                           401 200 200 200 200 200
    POST /reports                          401 201 201 403 403 403
    GET /reports/nearby                    401 200 200 200 200 200
    GET /reports/triage                    401 403 403 200 200 200
    GET /reports/triage/map                401 403 403 200 200 200
    GET /reports/{report_id}               401 200 404 200 200 200
    PATCH /reports/{report_id}             401 403 404 200 200 200
    DELETE /reports/{report_id}            401 204 404 403 403 403
    POST /reports/{report_id}/read         401 204 404 403 403 403
    DELETE /reports/{report_id}/link       401 403 404 204 204 204
    GET /alerts                            401 403 403 200 200 200
    POST /alerts/read-all                  401 403 403 204 204 204
    PATCH /alerts/{alert_id}               401 403 403 404 404 200
    GET /summary                           200 200 200 200 200 200
    GET /summary/attention                 401 403 403 200 200 200
    GET /imports/template.xlsx             401 403 403 403 403 200
    POST /imports/preview                  401 403 403 403 403 200
    POST /imports/confirm                  401 403 403 403 403 200
    POST /imports/refused-rows.xlsx        401 403 403 403 403 200
    POST /imports/publish                  401 403 403 403 403 200
    POST /imports/assign                   401 403 403 403 403 200
    GET /exports/recap.xlsx                401 403 403 200 200 200
    GET /exports/reports.xlsx              401 403 403 200 200 200
    GET /open-data/projects.csv            200 200 200 200 200 200
    GET /open-data/oc4ids.json             200 200 200 200 200 200
"""
# Where an unpublished project changes the answer. Staff read its files through signed URLs.
UNPUBLISHED_TABLE = """
    GET /projects/{project_id}             404 404 404 200 200 200
    PATCH /projects/{project_id}           401 404 404 200 403 200
    POST /projects/{project_id}/updates    401 404 404 201 403 201
    GET /files/{key}                       404 404 404 404 404 404
    GET /projects/{project_id}/comments    404 404 404 200 200 200
    POST /projects/{project_id}/comments   401 404 404 403 403 403
    PUT /comments/{comment_id}/flag        401 404 404 403 403 403
    PUT /follows/{project_id}              401 404 404 403 403 403
"""
USER_KINDS = ("viewer", "owner", "other", "assigned", "unassigned", "admin")


def parse_table(table):
    rows = (line.split() for line in table.strip().splitlines())
    return {f"{method} {path}": [*map(int, statuses)] for method, path, *statuses in rows}
