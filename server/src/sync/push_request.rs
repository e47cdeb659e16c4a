use std::collections::HashSet;
use std::fmt;

use serde::de::{Error, SeqAccess, Visitor};
use serde::{Deserialize, Deserializer};
use serde_json::value::RawValue;
use utoipa::ToSchema;
use uuid::Uuid;

use super::push_result::{Rejection, RejectionCode};
use super::record::{RecordKey, SyncRecord};
use super::rules::check_record;

const MAX_CHANGE_COUNT: usize = 500;
/// Above the largest valid change. It bounds the memory that parsing one can take.
const MAX_CHANGE_BYTES: usize = 32 * 1024;

#[derive(Deserialize, ToSchema)]
pub struct PushRequest {
    // Left unparsed here, so that a malformed change is rejected alone.
    #[serde(deserialize_with = "deserialize_changes")]
    #[schema(value_type = Vec<SyncRecord>, max_items = 500)]
    changes: Vec<Box<RawValue>>,
}

impl PushRequest {
    /// Returns one element per change, in order. The `Ok` records are valid and distinct.
    pub fn parse_changes(self, user_id: Uuid) -> Vec<Result<SyncRecord, Rejection>> {
        let mut seen_keys = HashSet::new();
        self.changes.iter().map(|json| parse_change(json, user_id, &mut seen_keys)).collect()
    }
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
