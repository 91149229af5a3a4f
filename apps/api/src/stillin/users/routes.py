from stillin.auth.guard import get_user, get_user_id, preload_user
from stillin.users.deletion import delete_account
from stillin.users.schemas import User, UserUpdate
from stillin.users.service import update_user
from stillin.web.json_blueprint import JsonBlueprint
from stillin.web.request_context import get_context

blueprint = JsonBlueprint("users", __name__)


@blueprint.get("/me")
@preload_user
@blueprint.output_model(User)
def get_me() -> User:
    return User.model_validate(get_user())


@blueprint.patch("/me")
@blueprint.input(UserUpdate, arg_name="body")
@blueprint.output_model(User)
def update_me(body: UserUpdate) -> User:
    return User.model_validate(update_user(get_context(), get_user_id(), body))


@blueprint.delete("/me")
@blueprint.output_model(User)
def delete_me() -> User:
    """Delete the account, and return it as it was."""
    user = User.model_validate(get_user())
    delete_account(get_context(), user.id, user.email)
    return user
