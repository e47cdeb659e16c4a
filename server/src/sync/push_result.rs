use serde::Serialize;
use utoipa::ToSchema;

use super::record::SyncRecord;
use crate::timestamp::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case")]
pub enum PushResult {
    /// The change was strictly newer than the stored record and replaced it.
    Applied,
    /// The stored `record` is at least as new, or is a `moved_to_device` tombstone. A replay has this result.
    Stale { record: SyncRecord },
    /// The change is dated more than five minutes ahead. Resend it with this `updatedAt`.
    #[serde(rename_all = "camelCase")]
    ClockSkew { updated_at: Timestamp },
    /// The change can never be applied as it is.
    Rejected {
        code: RejectionCode,
        #[schema(required)]
        field: Option<&'static str>,
    },
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RejectionCode {
    MalformedChange,
    InvalidField,
    /// An earlier change of the same push has the same entity and ID.
    DuplicateChange,
    /// The change would add a row to an account that has 250,000, including tombstones.
    DiaryFull,
}

pub struct Rejection {
    pub code: RejectionCode,
    pub field: Option<&'static str>,
}
