use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::entities::{Appointment, CheckIn, InjectionLog, Medication, Photo, Profile, Question, WeightEntry};
use crate::timestamp::Timestamp;

/// One version of one diary row.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncRecord {
    pub id: Uuid,
    pub updated_at: Timestamp,
    #[schema(required)]
    pub deleted_at: Option<Timestamp>,
    /// Only a photo's tombstone can have one.
    #[schema(required)]
    pub deletion_reason: Option<DeletionReason>,
    #[serde(flatten)]
    pub content: RecordContent,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DeletionReason {
    MovedToDevice,
}

/// `data` is null exactly if the record is a tombstone.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(tag = "entity", content = "data", rename_all = "snake_case")]
pub enum RecordContent {
    Profile(Option<Profile>),
    WeightEntry(Option<WeightEntry>),
    Medication(Option<Medication>),
    InjectionLog(Option<InjectionLog>),
    CheckIn(Option<CheckIn>),
    Question(Option<Question>),
    Appointment(Option<Appointment>),
    Photo(Option<Photo>),
}

/// Identifies a row within one user's diary: its entity and its ID.
pub type RecordKey = (&'static str, Uuid);

impl SyncRecord {
    pub fn key(&self) -> RecordKey {
        (self.entity(), self.id)
    }

    pub fn entity(&self) -> &'static str {
        match self.content {
            RecordContent::Profile(_) => "profile",
            RecordContent::WeightEntry(_) => "weight_entry",
            RecordContent::Medication(_) => "medication",
            RecordContent::InjectionLog(_) => "injection_log",
            RecordContent::CheckIn(_) => "check_in",
            RecordContent::Question(_) => "question",
            RecordContent::Appointment(_) => "appointment",
            RecordContent::Photo(_) => "photo",
        }
    }

    pub fn is_photo_tombstone(&self) -> bool {
        matches!(self.content, RecordContent::Photo(None))
    }
}
