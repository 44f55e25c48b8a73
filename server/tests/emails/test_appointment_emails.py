"""Invitations are read with vobject, which shares no code with the library that writes them."""

from datetime import datetime

import pytest
import vobject

from tests.support.factories import (
    create_appointment,
    create_professional,
    read_json,
)
from tests.support.notifications import notify_actor


@pytest.fixture
def professional(api):
    return create_professional(api, language="el")


@pytest.fixture
def appointment(api, client, professional):
    appointment = create_appointment(client, professional)
    api.run_jobs()
    return appointment


def list_emails(actor):
    actor.api.run_jobs()
    return actor.api.mailer.list_emails(actor.email)


def list_invitations(actor):
    invitations = [email.invitation for email in list_emails(actor) if email.invitation]
    return [vobject.readOne(item.content.decode(), validate=True) for item in invitations]


def test_booking_invites_to_the_appointments_time(client, appointment):
    [invitation] = list_invitations(client)

    assert (invitation.method.value, invitation.vevent.dtstart.value) == (
        "REQUEST",
        datetime.fromisoformat(appointment["start"]),
    )


def test_recipient_is_the_only_attendee(client, appointment):
    [invitation] = list_invitations(client)

    attendees = [attendee.value for attendee in invitation.vevent.attendee_list]
    assert attendees == [f"mailto:{client.email}"]


@pytest.mark.parametrize("party", ["client", "professional"])
def test_move_and_cancellation_update_the_same_event(
    request, api, client, professional, appointment, party
):
    path, new_start = f"/appointments/{appointment['id']}", "2027-01-14T12:00:00+02:00"
    proposal = read_json(client.post(f"{path}/reschedule-proposals", {"start": new_start}))
    read_json(professional.post(f"/reschedule-proposals/{proposal['id']}/accept"))
    api.run_jobs()
    client.post(f"{path}/cancel", {})

    invitations = list_invitations(request.getfixturevalue(party))

    assert {item.vevent.uid.value for item in invitations} == {appointment["id"]}
    assert [
        (item.method.value, item.vevent.sequence.value, item.vevent.dtstart.value.day)
        for item in invitations
    ] == [("REQUEST", "0", 12), ("REQUEST", "1", 14), ("CANCEL", "2", 14)]


def test_delayed_booking_email_does_not_restore_a_cancelled_event(client, professional):
    appointment = create_appointment(client, professional)

    client.post(f"/appointments/{appointment['id']}/cancel", {})

    assert {item.method.value for item in list_invitations(professional)} == {"CANCEL"}


def test_html_has_the_local_time(professional, appointment):
    [email] = list_emails(professional)

    assert "10:00–11:00" in email.html


def test_html_is_in_the_recipients_language(professional, appointment):
    [email] = list_emails(professional)

    assert "Ώρα Ελλάδας" in email.html


def test_html_has_the_full_date(professional, appointment):
    [email] = list_emails(professional)

    assert "Τρίτη 12 Ιανουαρίου" in email.html


def test_email_has_no_name_contact_detail_or_address(client, professional, appointment):
    [email] = list_emails(professional)

    content = email.text + email.html + email.invitation.content.decode().replace("\r\n ", "")

    details = ["Eleni", "Papadaki", "6912345678", "Filolaou", client.email]
    assert [detail for detail in details if detail in content] == []


def test_typed_text_stays_text_in_the_html(professional):
    notify_actor(professional, "verification_rejected", moderator_note="<a href='x'>Here</a>")

    [email] = list_emails(professional)

    assert "&lt;a href=&#39;x&#39;&gt;Here&lt;/a&gt;" in email.html
