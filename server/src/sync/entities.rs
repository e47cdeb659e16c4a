//! The content of each synced entity. Records are stored in this JSON form, so a new field must be optional.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::timestamp::Timestamp;

/// Its record ID is the user ID.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Profile {
    pub display_name: String,
    pub weight_unit: WeightUnit,
    #[schema(required)]
    pub start_weight_kg: Option<f64>,
    pub reminder_enabled: bool,
    /// Local time as `HH:mm`.
    pub reminder_time: String,
    pub disclaimer_accepted_at: Timestamp,
    pub created_at: Timestamp,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WeightUnit {
    Kg,
    Lb,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct WeightEntry {
    pub measured_at: Timestamp,
    pub weight_kg: f64,
    #[schema(required)]
    pub note: Option<String>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Medication {
    pub name: String,
    pub default_dose: String,
    pub interval_days: i32,
    pub archived: bool,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct InjectionLog {
    pub medication_id: Uuid,
    pub injected_at: Timestamp,
    pub dose: String,
    #[schema(required)]
    pub site: Option<InjectionSite>,
    #[schema(required)]
    pub note: Option<String>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InjectionSite {
    AbdomenLeft,
    AbdomenRight,
    ThighLeft,
    ThighRight,
    UpperArmLeft,
    UpperArmRight,
}

/// Its record ID is the UUIDv5 of `date` in the namespace of the user ID, so all phones write one record per day.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct CheckIn {
    pub date: NaiveDate,
    pub mood: i32,
    pub energy: i32,
    pub symptoms: Vec<Symptom>,
    #[schema(required)]
    pub note: Option<String>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Symptom {
    pub code: SymptomCode,
    pub severity: Severity,
}

#[derive(Eq, Hash, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SymptomCode {
    Nausea,
    Vomiting,
    Diarrhoea,
    Constipation,
    Heartburn,
    AbdominalPain,
    Fatigue,
    Headache,
    ReducedAppetite,
    InjectionSiteReaction,
    Other,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Severity {
    Mild,
    Moderate,
    Severe,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Question {
    pub text: String,
    pub status: QuestionStatus,
    #[schema(required)]
    pub answer: Option<String>,
    pub created_at: Timestamp,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum QuestionStatus {
    Open,
    Answered,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Appointment {
    pub scheduled_at: Timestamp,
    #[schema(required)]
    pub practice_name: Option<String>,
    #[schema(required)]
    pub note: Option<String>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Photo {
    pub taken_at: Timestamp,
    #[schema(required)]
    pub caption: Option<String>,
    /// Set by the server when an upload completes. A pushed value is ignored.
    #[schema(required)]
    pub remote_key: Option<Uuid>,
}
