//! What makes a pushed record valid. `tests/validation-cases.json` keeps the app's rules equal to these.

use std::collections::HashSet;
use std::ops::RangeInclusive;

use chrono::{DateTime, NaiveTime, TimeDelta, Utc};
use uuid::Uuid;

use super::entities::{CheckIn, Profile};
use super::record::{RecordContent, SyncRecord};
use crate::timestamp::Timestamp;
use crate::validation::{
    FieldError, FieldResult, check_decimal_count, check_field, check_optional_text, check_range, check_required_text,
    check_text,
};

const WEIGHT_RANGE_KG: RangeInclusive<f64> = 20.0..=400.0;
const MAX_WEIGHT_DECIMALS: i32 = 2;
const INTERVAL_RANGE_DAYS: RangeInclusive<i32> = 1..=28;
const RATING_RANGE: RangeInclusive<i32> = 1..=5;
const MAX_DISPLAY_NAME_LENGTH: usize = 40;
const MAX_NAME_LENGTH: usize = 60;
const MAX_DOSE_LENGTH: usize = 30;
const MAX_NOTE_LENGTH: usize = 500;
const MAX_CHECK_IN_NOTE_LENGTH: usize = 1000;
const MAX_QUESTION_LENGTH: usize = 500;
const MAX_ANSWER_LENGTH: usize = 1000;
const MAX_CAPTION_LENGTH: usize = 200;
/// 2000-01-01T00:00:00Z
const MIN_ENTRY_TIME: DateTime<Utc> = DateTime::from_timestamp_nanos(946_684_800_000_000_000);
/// 2100-01-01T00:00:00Z
const MAX_APPOINTMENT_TIME: DateTime<Utc> = DateTime::from_timestamp_nanos(4_102_444_800_000_000_000);
/// Wider than the app's five minutes, so that a fast clock or a far time zone gets no entry rejected.
const FUTURE_TOLERANCE: TimeDelta = TimeDelta::hours(48);

pub fn check_record(record: &SyncRecord, user_id: Uuid) -> FieldResult {
    let is_reason_valid = record.deletion_reason.is_none() || record.is_photo_tombstone();
    check_field("deletionReason", is_reason_valid, "is allowed only on a photo's tombstone")?;

    match &record.content {
        RecordContent::Profile(Some(profile)) => {
            check_field("id", record.id == user_id, "must be the user ID")?;
            check_profile(profile)?;
        }
        RecordContent::WeightEntry(Some(entry)) => {
            check_entry_time("measuredAt", entry.measured_at)?;
            check_weight("weightKg", entry.weight_kg)?;
            check_optional_text("note", &entry.note, MAX_NOTE_LENGTH)?;
        }
        RecordContent::Medication(Some(medication)) => {
            check_required_text("name", &medication.name, MAX_NAME_LENGTH)?;
            check_text("defaultDose", &medication.default_dose, MAX_DOSE_LENGTH)?;
            check_range("intervalDays", medication.interval_days, INTERVAL_RANGE_DAYS)?;
        }
        RecordContent::InjectionLog(Some(injection)) => {
            check_entry_time("injectedAt", injection.injected_at)?;
            check_text("dose", &injection.dose, MAX_DOSE_LENGTH)?;
            check_optional_text("note", &injection.note, MAX_NOTE_LENGTH)?;
        }
        RecordContent::CheckIn(Some(check_in)) => {
            check_check_in(check_in)?;
            let expected_id = Uuid::new_v5(&user_id, check_in.date.to_string().as_bytes());
            check_field("id", record.id == expected_id, "must be the UUIDv5 of the user ID and the date")?;
        }
        RecordContent::Question(Some(question)) => {
            check_required_text("text", &question.text, MAX_QUESTION_LENGTH)?;
            check_optional_text("answer", &question.answer, MAX_ANSWER_LENGTH)?;
        }
        RecordContent::Appointment(Some(appointment)) => {
            check_range("scheduledAt", appointment.scheduled_at.0, MIN_ENTRY_TIME..=MAX_APPOINTMENT_TIME)?;
            check_optional_text("practiceName", &appointment.practice_name, MAX_NAME_LENGTH)?;
            check_optional_text("note", &appointment.note, MAX_NOTE_LENGTH)?;
        }
        RecordContent::Photo(Some(photo)) => {
            check_entry_time("takenAt", photo.taken_at)?;
            check_optional_text("caption", &photo.caption, MAX_CAPTION_LENGTH)?;
        }
        RecordContent::Profile(None) => return Err(FieldError::new("data", "is required for a profile")),
        RecordContent::WeightEntry(None)
        | RecordContent::Medication(None)
        | RecordContent::InjectionLog(None)
        | RecordContent::CheckIn(None)
        | RecordContent::Question(None)
        | RecordContent::Appointment(None)
        | RecordContent::Photo(None) => {
            return check_field("data", record.deleted_at.is_some(), "is required unless deletedAt is set");
        }
    }
    check_field("data", record.deleted_at.is_none(), "must be null if deletedAt is set")
}

// `createdAt` and `disclaimerAcceptedAt` have no range: they come from the phone's clock, and no form can edit them.
fn check_profile(profile: &Profile) -> FieldResult {
    check_required_text("displayName", &profile.display_name, MAX_DISPLAY_NAME_LENGTH)?;
    if let Some(weight_kg) = profile.start_weight_kg {
        check_weight("startWeightKg", weight_kg)?;
    }
    let is_valid_time = NaiveTime::parse_from_str(&profile.reminder_time, "%H:%M")
        .is_ok_and(|time| time.format("%H:%M").to_string() == profile.reminder_time);
    check_field("reminderTime", is_valid_time, "must have the form HH:mm")
}

fn check_check_in(check_in: &CheckIn) -> FieldResult {
    check_entry_time("date", Timestamp(check_in.date.and_time(NaiveTime::MIN).and_utc()))?;
    check_range("mood", check_in.mood, RATING_RANGE)?;
    check_range("energy", check_in.energy, RATING_RANGE)?;
    let distinct_codes: HashSet<_> = check_in.symptoms.iter().map(|symptom| &symptom.code).collect();
    check_field("symptoms", distinct_codes.len() == check_in.symptoms.len(), "must not repeat a code")?;
    check_optional_text("note", &check_in.note, MAX_CHECK_IN_NOTE_LENGTH)
}

fn check_weight(field: &'static str, weight_kg: f64) -> FieldResult {
    check_range(field, weight_kg, WEIGHT_RANGE_KG)?;
    check_decimal_count(field, weight_kg, MAX_WEIGHT_DECIMALS)
}

fn check_entry_time(field: &'static str, time: Timestamp) -> FieldResult {
    check_range(field, time.0, MIN_ENTRY_TIME..=Utc::now() + FUTURE_TOLERANCE)
}
