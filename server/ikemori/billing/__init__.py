"""Plans, plan limits, subscriptions and studio credits."""
