from ikemori.core.crash_reports import remove_personal_data


def test_report_keeps_no_request_or_message_values():
    event = {
        "request": {"data": {"email": "keeper@example.test"}},
        "logentry": {"message": "Mail to %s failed", "params": ["keeper@example.test"]},
        "exception": {"values": [{"type": "ValueError", "value": "keeper@example.test"}]},
    }

    assert "keeper@example.test" not in str(remove_personal_data(event, {}))
