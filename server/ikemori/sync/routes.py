from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.sync.epoch import check_epoch
from ikemori.sync.pull import pull_changes
from ikemori.sync.push import push_operations
from ikemori.sync.schemas import PullQuery, PullResponse, PushQuery, PushRequest, PushResponse

blueprint = create_authenticated_blueprint("sync", __name__)


@blueprint.post("/sync", responses={200: PushResponse})
def push_records(query: PushQuery, body: PushRequest) -> PushResponse:
    """Apply operations in order. Each succeeds or fails on its own, and is safe to replay."""
    if query.epoch is not None:
        check_epoch(query.epoch)
    return push_operations(get_current_profile().id, body.operations)


@blueprint.get("/sync", responses={200: PullResponse})
def pull_records(query: PullQuery) -> PullResponse:
    """Return the next page of the records that changed after `cursor`."""
    return pull_changes(get_current_profile(), query.cursor)
