from dev.model.behavior import ModelBehavior, set_model_behavior


def configure_fake_model(keeper, **behavior):
    """Set the `outcome`, `delaySeconds` or `reply` of the fake model for `keeper`."""
    with keeper.app.app_context():
        set_model_behavior(keeper.id, ModelBehavior(**behavior))
