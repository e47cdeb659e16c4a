use std::collections::HashMap;

use chrono::{TimeDelta, Utc};

use super::push_result::{PushResult, RejectionCode};
use super::record::{DeletionReason, RecordKey, SyncRecord};
use crate::timestamp::Timestamp;

const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(5);

/// Decides which changes of one push are written.
pub struct PushPlan {
    pub records_to_write: Vec<SyncRecord>,
    /// The number of `records_to_write` without a stored version.
    pub new_row_count: i32,
    stored_records: HashMap<RecordKey, SyncRecord>,
    max_new_row_count: i32,
}

impl PushPlan {
    pub fn new(stored_records: HashMap<RecordKey, SyncRecord>, max_new_row_count: i32) -> Self {
        Self { records_to_write: Vec::new(), new_row_count: 0, stored_records, max_new_row_count }
    }

    pub fn add_change(&mut self, change: SyncRecord) -> PushResult {
        let stored = self.stored_records.remove(&change.key());
        let is_new_row = stored.is_none();
        if is_new_row && self.new_row_count >= self.max_new_row_count {
            return match change.deleted_at {
                // A full diary rejects every live version of this row, so its deletion needs no tombstone.
                Some(_) => PushResult::Applied,
                None => PushResult::Rejected { code: RejectionCode::DiaryFull, field: None },
            };
        }

        let result = resolve_conflict(&change, stored);
        if matches!(result, PushResult::Applied) {
            self.records_to_write.push(change);
            self.new_row_count += i32::from(is_new_row);
        }
        result
    }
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
