use std::collections::HashSet;
use std::fmt;

use axum::extract::State;
use chrono::{TimeDelta, Utc};
use serde::de::{Error, SeqAccess, Visitor};
use serde::{Deserialize, Deserializer, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{DeletionReason, RecordKey, SyncRecord};
use super::rules::check_record;
use super::storage::{load_records_by_id, write_records};
use crate::accounts::{ConsentingUser, lock_user};
use crate::error::ApiResult;
use crate::http::Json;
use crate::photos::schedule_object_deletion;
use crate::state::AppState;
use crate::timestamp::Timestamp;

const MAX_CHANGE_COUNT: usize = 500;
/// Above the largest valid change. It bounds the memory that parsing one can take.
const MAX_CHANGE_BYTES: usize = 32 * 1024;
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(5);

#[derive(Deserialize, ToSchema)]
pub struct PushRequest {
    // Left unparsed here, so that a malformed change is rejected alone.
    #[serde(deserialize_with = "deserialize_changes")]
    #[schema(value_type = Vec<SyncRecord>, max_items = 500)]
    changes: Vec<Box<RawValue>>,
}

#[derive(Serialize, ToSchema)]
pub struct PushResponse {
    /// One result per change, in the same order.
    results: Vec<PushResult>,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case")]
enum PushResult {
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
enum RejectionCode {
    MalformedChange,
    InvalidField,
    /// An earlier change of the same push has the same entity and ID.
    DuplicateChange,
}

struct Rejection {
    code: RejectionCode,
    field: Option<&'static str>,
}

/// Applies up to 500 changes and answers each one separately.
#[utoipa::path(post, path = "/sync/push", operation_id = "pushChanges", responses((status = 200, body = PushResponse)))]
pub async fn push_changes(
    State(state): State<AppState>,
    ConsentingUser(user): ConsentingUser,
    Json(request): Json<PushRequest>,
) -> ApiResult<Json<PushResponse>> {
    let mut seen_keys = HashSet::new();
    let changes: Vec<_> = request.changes.iter().map(|json| parse_change(json, user.id, &mut seen_keys)).collect();
    let ids: Vec<Uuid> = changes.iter().flatten().map(|change| change.id).collect();

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    let mut stored_records = load_records_by_id(&mut transaction, &user, &ids).await?;

    let mut results = Vec::with_capacity(changes.len());
    let mut applied_changes = Vec::new();
    for change in changes {
        results.push(match change {
            Err(Rejection { code, field }) => PushResult::Rejected { code, field },
            Ok(change) => {
                let result = resolve_conflict(&change, stored_records.remove(&change.key()));
                if matches!(result, PushResult::Applied) {
                    applied_changes.push(change);
                }
                result
            }
        });
    }

    if !applied_changes.is_empty() {
        write_records(&mut transaction, &user, &applied_changes).await?;
    }
    let deleted_photo_ids: Vec<Uuid> =
        applied_changes.iter().filter(|change| change.is_photo_tombstone()).map(|change| change.id).collect();
    if !deleted_photo_ids.is_empty() {
        schedule_object_deletion(&mut transaction, user.id, Some(&deleted_photo_ids)).await?;
    }
    transaction.commit().await?;
    Ok(Json(PushResponse { results }))
}

fn parse_change(json: &RawValue, user_id: Uuid, seen_keys: &mut HashSet<RecordKey>) -> Result<SyncRecord, Rejection> {
    let change: SyncRecord = Some(json.get())
        .filter(|text| text.len() <= MAX_CHANGE_BYTES)
        .and_then(|text| serde_json::from_str(text).ok())
        .ok_or(Rejection { code: RejectionCode::MalformedChange, field: None })?;
    check_record(&change, user_id)
        .map_err(|error| Rejection { code: RejectionCode::InvalidField, field: Some(error.field) })?;
    if !seen_keys.insert(change.key()) {
        return Err(Rejection { code: RejectionCode::DuplicateChange, field: None });
    }
    Ok(change)
}

fn resolve_conflict(change: &SyncRecord, stored: Option<SyncRecord>) -> PushResult {
    let now = Utc::now();
    match stored {
        Some(record) if record.updated_at >= change.updated_at => PushResult::Stale { record },
        // Final, so that another phone's offline edit cannot return a photo that its owner took off the server.
        Some(record) if matches!(record.deletion_reason, Some(DeletionReason::MovedToDevice)) => {
            PushResult::Stale { record }
        }
        // Not clamped silently: a replay would be clamped to a later time and overwrite an edit made in between.
        stored if change.updated_at.0 > now + MAX_CLOCK_SKEW => {
            let after_stored = stored.map_or(now, |record| record.updated_at.0 + TimeDelta::milliseconds(1));
            PushResult::ClockSkew { updated_at: Timestamp(now.max(after_stored)) }
        }
        _ => PushResult::Applied,
    }
}

/// Stops at `MAX_CHANGE_COUNT`: a full body of tiny elements would otherwise cost millions of allocations.
fn deserialize_changes<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Vec<Box<RawValue>>, D::Error> {
    struct ChangesVisitor;

    impl<'de> Visitor<'de> for ChangesVisitor {
        type Value = Vec<Box<RawValue>>;

        fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
            write!(formatter, "an array of at most {MAX_CHANGE_COUNT} changes")
        }

        fn visit_seq<A: SeqAccess<'de>>(self, mut sequence: A) -> Result<Self::Value, A::Error> {
            let mut changes = Vec::new();
            while let Some(change) = sequence.next_element()? {
                changes.push(change);
                if changes.len() > MAX_CHANGE_COUNT {
                    return Err(A::Error::invalid_length(changes.len(), &self));
                }
            }
            Ok(changes)
        }
    }

    deserializer.deserialize_seq(ChangesVisitor)
}
