def post_comment(actor, project, body="Kapan selesai?", **fields):
    return actor.post(f"/projects/{project['id']}/comments", json={"body": body, **fields})


def list_comments(actor, project):
    return actor.get(f"/projects/{project['id']}/comments").json()["items"]


def list_bodies(actor, project):
    return [comment["body"] for comment in list_comments(actor, project)]
