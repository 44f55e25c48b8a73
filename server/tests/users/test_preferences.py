from tests.support.factories import create_client, create_professional, read_field_errors, read_json

DEFAULT_PREFERENCES = {
    "newRequests": True,
    "offers": True,
    "messages": True,
    "reminders": True,
    "email": True,
    "onlyMyServices": False,
    "quietFrom": None,
    "quietTo": None,
    "pausedUntil": None,
}


def update_preferences(actor, **changes):
    return actor.patch("/me", {"notificationPreferences": changes})


def test_alert_controls_are_off_by_default(api):
    account = read_json(create_professional(api).get("/me"))

    assert account["notificationPreferences"] == DEFAULT_PREFERENCES


def test_notification_preferences_are_saved(api):
    client = create_client(api)
    preferences = DEFAULT_PREFERENCES | {"offers": False, "quietFrom": "00:00", "quietTo": "07:30"}

    client.patch("/me", {"notificationPreferences": preferences})

    assert read_json(client.get("/me"))["notificationPreferences"] == preferences


def test_quiet_hours_require_both_bounds(api):
    body = {"notificationPreferences": DEFAULT_PREFERENCES | {"quietFrom": "22:00"}}

    assert read_field_errors(create_client(api).patch("/me", body)) == {"quietTo": "required"}


def test_omitted_preferences_keep_their_values(api):
    client = create_client(api)
    update_preferences(client, offers=False)

    account = read_json(update_preferences(client, email=False))

    expected = DEFAULT_PREFERENCES | {"offers": False, "email": False}
    assert account["notificationPreferences"] == expected


def test_one_bound_of_quiet_hours_can_be_updated(api):
    client = create_client(api)
    update_preferences(client, quietFrom="22:00", quietTo="08:00")

    account = read_json(update_preferences(client, quietTo="07:00"))

    expected = DEFAULT_PREFERENCES | {"quietFrom": "22:00", "quietTo": "07:00"}
    assert account["notificationPreferences"] == expected


def test_quiet_hours_with_equal_bounds_are_rejected(api):
    response = update_preferences(create_client(api), quietFrom="15:00", quietTo="15:00")

    assert read_field_errors(response) == {"quietTo": "empty_period"}


def test_null_for_a_boolean_preference_is_rejected(api):
    assert update_preferences(create_client(api), offers=None).status_code == 422
